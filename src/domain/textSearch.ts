import { matchSorter, rankings } from 'match-sorter';

/** Folds case, diacritics, umlaut spellings and punctuation: `Kühtai` and `KUEHTAI` become `kuhtai`. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/[\s.,;:/()'"&_–-]+/g, ' ')
    .trim();
}

/**
 * Indexes `items` once and returns a search function. Every word of the query must occur in the text
 * of an item. The best matches of the first word lead; ties keep the order of `items`.
 */
export function createTextSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => readonly Item[] {
  let entries: { item: Item; text: string }[] | undefined;
  return (query) => {
    const normalizedQuery = normalizeText(query);
    if (normalizedQuery === '') return items;
    entries ??= items.map((item) => ({ item, text: normalizeText(getText(item)) }));
    return normalizedQuery
      .split(' ')
      .reduceRight(
        (matches, word) =>
          matchSorter(matches, word, {
            keys: ['text'],
            threshold: rankings.CONTAINS,
            keepDiacritics: true,
            baseSort: (left, right) => left.index - right.index,
          }),
        entries,
      )
      .map((entry) => entry.item);
  };
}
