import fc from 'fast-check';

import { formattersByLanguage } from '../i18n/formatters';
import { MAX_AMOUNT_CENTS } from './inputLimits';
import { detectDecimalSeparator, parseAmountCents } from './money';

test.each([
  ['6,50', 650],
  ['6.5', 650],
  ['6,', 600],
  [',5', 50],
  ['0', 0],
  [' € 63,00 ', 6300],
  ['63,00\u00a0€', 6300],
  ['EUR 12', 1200],
  ['12 Euro', 1200],
  ['12,-', 1200],
  ['€ 12,–', 1200],
  ['1.234,50', 123450],
  ['1,234.50', 123450],
  ["1'234.50", 123450],
  ['1 234,50', 123450],
  ['18.9000', 1890],
  ['99999.99', MAX_AMOUNT_CENTS],
])('parseAmountCents reads %j as %i cents', (text, amountCents) => {
  expect(parseAmountCents(text)).toEqual({ success: true, amountCents });
});

test.each([
  ['', 'empty'],
  ['€', 'empty'],
  ['abc', 'malformed'],
  ['$63', 'malformed'],
  ['1,2,3', 'malformed'],
  ['6.5555', 'malformed'],
  ['9'.repeat(65), 'malformed'],
  ['1.234', 'ambiguous'],
  ['-5', 'negative'],
  ['-€ 5', 'negative'],
  ['(5,00)', 'negative'],
  ['100000', 'tooLarge'],
])('parseAmountCents refuses %j as %s', (text, errorCode) => {
  expect(parseAmountCents(text)).toEqual({ success: false, errorCode });
});

test.each([
  ['1.234', ',', 123400],
  ['1,234', '.', 123400],
  ['7.500', '.', 750],
  ['18,899999999999999', ',', 1890],
  ['33.3333', '.', 3333],
] as const)(
  'parseAmountCents reads %j with decimalSeparator %j as %i cents',
  (text, separator, amountCents) => {
    expect(parseAmountCents(text, separator)).toEqual({ success: true, amountCents });
  },
);

test.each([
  [['1.234', '7,50 €', '63'], ','],
  [['1,234', '7.5'], '.'],
  [['1.234', '63', ''], undefined],
  [['7,50', '7.50'], undefined],
])('detectDecimalSeparator of %j is %j', (texts, expectedSeparator) => {
  expect(detectDecimalSeparator(texts)).toBe(expectedSeparator);
});

test('parseAmountCents inverts formatAmountInput in both languages', () => {
  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT_CENTS), fc.constantFrom('de', 'en'), (amountCents, language) => {
      const text = formattersByLanguage[language].formatAmountInput(amountCents);
      expect(parseAmountCents(text)).toEqual({ success: true, amountCents });
    }),
  );
});
