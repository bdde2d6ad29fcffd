import { MAX_PROFILE_COUNT } from '../inputLimits';
import { memoizeByText } from './memoizeByText';
import { getNameKey } from './nameMatching';

const NAME_SEPARATOR = /[,;+&/\n]| (?:und|and|u\.) /i;
const WHOLE_HOUSEHOLD =
  /^(?:(?:wir )?alle|all|everyone|(?:ganze )?familie|family)(?: (?:au(?:ß|ss)er|ohne|except) (.+))?$/i;

/**
 * Returns a function that lists the people of a cell such as `Anna, Ben und Clara` or `alle außer Ben`.
 * `alle` stands for the profiles only if `columnTexts` name nobody else; otherwise the preview shows it.
 */
export function createNameSplitter(
  profileNames: readonly string[],
  columnTexts: readonly string[],
): (text: string) => string[] {
  const profileKeys = new Set(profileNames.map(getNameKey));
  const isProfileName = (text: string) => profileKeys.has(getNameKey(text));

  function splitNames(text: string): string[] {
    if (profileNames.includes(text)) return [text];
    const names = text.split(NAME_SEPARATOR).flatMap((part) => {
      const words = part.split(' ').filter(Boolean);
      return words.every(isProfileName) && !isProfileName(part) ? words : part.trim();
    });
    return names.length > MAX_PROFILE_COUNT ? [text] : names;
  }

  const isHouseholdKnown =
    profileNames.length > 1 &&
    columnTexts.every((text) =>
      splitNames(text.replace(WHOLE_HOUSEHOLD, '$1')).every(isProfileName),
    );
  return memoizeByText((text) => {
    if (!isHouseholdKnown || !WHOLE_HOUSEHOLD.test(text) || isProfileName(text))
      return splitNames(text);
    const excludedKeys = splitNames(text.replace(WHOLE_HOUSEHOLD, '$1')).map(getNameKey);
    return profileNames.filter((name) => !excludedKeys.includes(getNameKey(name)));
  });
}
