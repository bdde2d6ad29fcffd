import { formattersByLanguage } from './formatters';
import { getMessages } from './getMessages';

/** Replaces each message by the sorted names of its placeholders. A singular form may omit `count`. */
function extractPlaceholders(node, key = '') {
  if (typeof node !== 'string')
    return Object.fromEntries(
      Object.entries(node).map(([childKey, child]) => [
        childKey,
        extractPlaceholders(child, childKey),
      ]),
    );
  const names = Array.from(node.matchAll(/{{(\w+)/g), (match) => match[1]);
  return [...new Set(names)].filter((name) => name !== 'count' || !key.endsWith('_one')).sort();
}

test('German and English have the same keys and placeholders', () => {
  expect(extractPlaceholders(getMessages('de'))).toEqual(extractPlaceholders(getMessages('en')));
});

test.each([
  ['en', 0, '€0'],
  ['en', 49_350, '€493.50'],
  ['en', -9_000, '−€90'],
  ['de', 123_450, '€\u00a01.234,50'],
])('formatAmount in %s turns %d cents into %s', (language, amountCents, expectedText) => {
  expect(formattersByLanguage[language].formatAmount(amountCents)).toBe(expectedText);
});

test.each([
  [-98.7, '−98.7\u00a0%'],
  [-0.01, '0.0\u00a0%'],
  [12, '+12.0\u00a0%'],
])('formatSignedPercent turns %d into %s', (percent, expectedText) => {
  expect(formattersByLanguage.en.formatSignedPercent(percent)).toBe(expectedText);
});
