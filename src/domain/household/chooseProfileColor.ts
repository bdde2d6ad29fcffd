import type { Profile } from '../records';

/** Returns the first colour of `palette` that the fewest of `profiles` use. */
export function chooseProfileColor(
  palette: readonly [string, ...string[]],
  profiles: readonly Pick<Profile, 'color'>[],
): string {
  const countUses = (color: string) => profiles.filter((profile) => profile.color === color).length;
  return palette.reduce((chosenColor, color) =>
    countUses(color) < countUses(chosenColor) ? color : chosenColor,
  );
}
