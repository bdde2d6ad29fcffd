import { distance } from 'fastest-levenshtein';

import { groupByKey } from '../groupByKey';
import { normalizeText } from '../textSearch';

export interface NameCandidate {
  id: string;
  name: string;
  town?: string;
}

export type NameMatcher = (text: string) => { id: string; isExact: boolean } | undefined;

const MIN_PREFIX_LENGTH = 4;

/** Equal for spellings that differ only in case, spacing, punctuation or the form of umlauts. */
export function getNameKey(text: string): string {
  return listWords(text).join('') || text;
}

function listWords(text: string): string[] {
  // Pasted text can hold compatibility forms, soft hyphens and zero-width characters.
  return normalizeText(text.normalize('NFKC').replace(/[\u00ad\u200b-\u200f]/g, '')).split(' ');
}

function areWordsSimilar(left: string, right: string): boolean {
  const [shorter, longer] = left.length <= right.length ? [left, right] : [right, left];
  if (shorter.length < MIN_PREFIX_LENGTH || /\d/.test(shorter)) return left === right;
  if (longer.startsWith(shorter)) return shorter.length * 2 > longer.length;
  const maxDistance = Math.min(2, Math.floor(longer.length / 5));
  return longer.length - shorter.length <= maxDistance && distance(left, right) <= maxDistance;
}

function containsWords(words: readonly string[], requiredWords: readonly string[]): boolean {
  return requiredWords.every((required) => words.some((word) => areWordsSimilar(word, required)));
}

/**
 * Matches a name exactly, or else by similar words if that singles out one candidate. An earlier group
 * of `candidateGroups` takes precedence.
 */
export function createNameMatcher(
  candidateGroups: readonly (readonly NameCandidate[])[],
): NameMatcher {
  const candidatesByKey = groupByKey(candidateGroups.flat(), ({ name }) => getNameKey(name));
  const indexedGroups = candidateGroups.map((candidates) =>
    candidates.map(({ id, name, town }) => ({
      id,
      nameWords: listWords(name),
      allWords: listWords(`${name} ${town ?? ''}`),
    })),
  );

  return (text) => {
    const exactCandidates = candidatesByKey.get(getNameKey(text));
    const exactCandidate =
      exactCandidates?.find(({ name }) => name === text) ?? exactCandidates?.[0];
    if (exactCandidate) return { id: exactCandidate.id, isExact: true };

    const words = listWords(text);
    if (words[0] === '') return undefined;
    for (const candidates of indexedGroups) {
      const similarCandidates = candidates.filter(
        ({ nameWords, allWords }) =>
          containsWords(allWords, words) || containsWords(words, nameWords),
      );
      const [candidate, ...otherCandidates] =
        similarCandidates.length > 1
          ? similarCandidates.filter(({ nameWords }) =>
              words.every((word) => nameWords.includes(word)),
            )
          : similarCandidates;
      if (candidate && otherCandidates.length === 0) return { id: candidate.id, isExact: false };
    }
    return undefined;
  };
}
