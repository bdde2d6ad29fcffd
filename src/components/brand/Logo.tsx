export function Logo(_props: { size: number }) {
  return null;
}
