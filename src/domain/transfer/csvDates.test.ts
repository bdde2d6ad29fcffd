import { detectDateOrder, parseDateParts, resolveDate } from './csvDates';

function parseDate(text: string) {
  const parts = parseDateParts(text);
  return parts && resolveDate(parts, 'dayFirst', 2026);
}

test.each([
  '2026-12-05',
  '2026/12/5',
  '2026.12.05',
  '20261205',
  '05.12.2026',
  '5.12.26',
  '5. 12. 2026',
  "'05.12.2026",
  '05/12/2026',
  '05-12-2026',
  '05.12.2026 09:30',
  '5/12/2026, 9:30 AM',
  '2026-12-05T09:30:00+01:00',
  '2026-12-05T00:00:00Z',
  'Sa, 05.12.2026',
  '05.12.2026 (Sa)',
  'Samstag, 5. Dezember 2026',
  '5. DEZ. 2026',
  '05-Dec-26',
  'December 5, 2026',
  'Saturday 5th of December 2026',
  '5Dec2026',
  '2026-Dec-05',
  '46361',
  '5.12.',
  '05. Dez',
])('%j is 5 December 2026', (text) => {
  expect(parseDate(text)).toBe('2026-12-05');
});

test.each([
  ['3. Jänner 2027', '2027-01-03'],
  ['3. Jaenner 2027', '2027-01-03'],
  ['3. Januar 27', '2027-01-03'],
  ['2. Feber 2027', '2027-02-02'],
  ['01. Mrz 27', '2027-03-01'],
  ['1. März 2027', '2027-03-01'],
  ['3.1.', '2027-01-03'],
])('%j is %s', (text, expectedDate) => {
  expect(parseDate(text)).toBe(expectedDate);
});

test('a UTC timestamp gives the local date', () => {
  expect(parseDate(new Date(2026, 11, 5, 0, 10).toISOString())).toBe('2026-12-05');
});

test.each([
  '',
  'irgendwann',
  '31.02.2027',
  '12.19.2026',
  '05.12.202',
  '05.12.1926',
  'Dezember 2026',
  '5.-6.12.2026',
  '5-6.12.',
  '5/6.12',
  '63',
])('%j is not a date', (text) => {
  expect(parseDate(text)).toBeUndefined();
});

test.each([
  [['03/01/2027', '19/01/2027'], 'dayFirst'],
  [['01/03/2027', '01/19/2027'], 'monthFirst'],
  [['03.01.2027', '12/12/2026'], 'dayFirst'],
  [['03/01/2027'], undefined],
  [['19/01/2027', '01/19/2027'], undefined],
])('detectDateOrder of %j is %s', (texts, expectedOrder) => {
  expect(detectDateOrder(texts.flatMap((text) => parseDateParts(text) ?? []))).toBe(expectedOrder);
});
