export function HeroIllustration() {
  return null;
}
