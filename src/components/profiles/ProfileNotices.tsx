export function ProfileNotices() {
  return null;
}
