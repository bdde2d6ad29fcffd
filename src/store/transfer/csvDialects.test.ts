import { createFakeFile } from '../../../dev/fakes/createFakeFilePicker';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { createCsv, describeVisits, importCsvFile } from '../../../test/helpers/transfer';
import { readImportFile } from '../../domain/transfer/readImportFile';

const CLEAN_CSV = createCsv(
  '05.12.2026;Kühtai;Anna;63,00',
  '05.12.2026;Kühtai;Clara;38,00',
  '19.12.2026;Hallenbad Höttinger Au;Anna;7,50',
);
const EXPECTED_VISITS = [
  '2026-12-05 Kühtai: Anna 6300, Clara 3800',
  '2026-12-19 Hallenbad Höttinger Au: Anna 750',
];
const DATE = /(\d\d)\.(\d\d)\.(\d{4})/g;
const AMOUNT = /(\d+),(\d\d)/g;
const QUOTED_CSV = CLEAN_CSV.replace(/[^;\n]+/g, '"$&"');

async function importIntoFamily(
  content: Uint8Array | string,
  options?: Parameters<typeof importCsvFile>[2],
) {
  const { store } = await createTestStore({ scenario: 'family' });
  return { ...(await importCsvFile(store, content, options)), visits: describeVisits(store) };
}

test.each(
  Object.entries({
    tabs: CLEAN_CSV.replaceAll(';', '\t'),
    pipes: CLEAN_CSV.replaceAll(';', ' | '),
    'commas and decimal points': CLEAN_CSV.replaceAll(',', '.').replaceAll(';', ','),
    'typed commas and decimal commas': CLEAN_CSV.replaceAll(';', ', '),
    'quoted cells': QUOTED_CSV.replaceAll(';', ','),
    'spaces before quoted cells': QUOTED_CSV.replaceAll(';', '; '),
    'a sep= line': `sep=;\r\n${CLEAN_CSV}`,
    'trailing delimiters': CLEAN_CSV.replace(/$/gm, ';;'),
    'CR line endings': CLEAN_CSV.replaceAll('\n', '\r'),
    'mixed line endings and empty rows': CLEAN_CSV.replaceAll('\n', '\r\n;;;\n\n'),
    'titles and totals': `Winter, 2026/27\nStand;07.01.2027\n${CLEAN_CSV}\n;Gesamt;;108,50\n;;;108,50`,
    'a month title and a repeated header': CLEAN_CSV.replace(
      '\n19',
      `\nFerien\n${createCsv()}\n19`,
    ),
    'a title that uses column names': `Saison;Winter;Name;Huber;Ticket;Familie;Preis;789\n${CLEAN_CSV}`,
    'upper case': CLEAN_CSV.toUpperCase(),
    'decomposed umlauts': CLEAN_CSV.normalize('NFD'),
    'reversed columns': CLEAN_CSV.replace(/.+/g, (line) => line.split(';').reverse().join(';')),
    'an unknown extra column': CLEAN_CSV.replace('Betrag', 'Betrag;Kilometer').replace(
      AMOUNT,
      '$&;12',
    ),
    'UTF-16': Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le'),
    'Latin-1': Buffer.from(CLEAN_CSV, 'latin1'),
    'month names': CLEAN_CSV.replace(DATE, 'Sa, $1. Dezember $3'),
    'month-first dates': CLEAN_CSV.replace(DATE, '$2/$1/$3'),
    'three decimals beside two': CLEAN_CSV.replace('7,50', '7,500'),
    'floating point residue': CLEAN_CSV.replace('7,50', '7,4999999999999'),
    'scientific notation': CLEAN_CSV.replace('63,00', '6,30E+01'),
    'full-width characters': CLEAN_CSV.replace('Anna;63', 'Ａｎｎａ;６３'),
    'price and paid columns':
      'Tag;Wo;Wer;Preis;Bezahlt\n5.12.26;Kühtai;Anna;63;\n5.12.26;Kühtai;Clara;38;-\n19.12.26;Hallenbad Höttinger Au;Anna;10;2,50',
    'person columns with zeros, remarks and dashes':
      'Datum;Ziel;Anna (€);Ben (€);Clara (€);Laune\n5.12.26;Kühtai;63;0;38;gut\n19.12.26;Hallenbad Höttinger Au;7,5;-;;',
  }),
)('a file with %s gives the same visits as a clean one', async (_description, content) => {
  expect(await importIntoFamily(content)).toMatchObject({
    isCertain: true,
    problems: [],
    visits: EXPECTED_VISITS,
  });
});

test.each(['utf8', 'latin1'] as const)(
  'a short %s file keeps its only umlaut',
  async (encoding) => {
    const text = 'Tag;Einrichtung;Teilnehmer;Kosten\r\n1.12.2026;Höttinger Au;Ben;40,50';
    expect(await readImportFile(createFakeFile(Buffer.from(text, encoding)))).toMatchObject({
      table: { rows: [{ cells: ['1.12.2026', 'Höttinger Au', 'Ben', '40,50'] }] },
    });
  },
);

test('every unusable row is reported with the line on which it starts', async () => {
  const { problems, visits, skippedRows } = await importIntoFamily(
    `sep=;\n${createCsv(
      '05.12.2026;"Kühtai\n";Anna;63',
      '',
      '31.11.2026;Kühtai;Anna;63',
      ';Kühtai;Ben;63',
      '06.12.2026;;Anna;63',
      '06.12.2026;Kühtai;;63',
      '06.12.2026;Kühtai;Anna;#DIV/0!',
      '06.12.2026;Kühtai;Anna;1.234',
      '06.12.2026;Kühtai;Anna;100000',
      `06.12.2026;${'x'.repeat(101)};Anna;63`,
      `06.12.2026;Kühtai;${'x'.repeat(31)};63`,
      'Summe;;;63',
    )}`,
  );
  expect(problems).toEqual([
    '6 invalidDate',
    '7 missingDate',
    '8 missingDestination',
    '9 missingProfile',
    '10 malformed',
    '11 ambiguous',
    '12 tooLarge',
    '13 textTooLong',
    '14 nameTooLong',
  ]);
  expect(skippedRows).toMatchObject([{ lineNumber: 15 }]);
  expect(visits).toEqual(['2026-12-05 Kühtai: Anna 6300']);
});

test.each([
  'date,destination,person,amount\n2026-12-05,Kühtai,Anna,7,50',
  'date,destination,person,amount,note\n2026-12-05,Kühtai,Anna,7,50,',
])(
  'an unquoted decimal comma between commas is reported instead of dropping the cents: %j',
  async (csv) => {
    expect(await importIntoFamily(csv)).toMatchObject({ problems: ['2 extraCells'], visits: [] });
  },
);

test.each([
  ['11/12/2026;Kühtai;Anna;63', { dateOrder: 'monthFirst' }, '2026-11-12 Kühtai: Anna 6300'],
  ['3. Jän;Kühtai;Anna;63', { passStartYear: 2025 }, '2026-01-03 Kühtai: Anna 6300'],
  [
    '5.12.26;Kühtai;Anna und Ben;0,99',
    { sharedAmountMode: 'total' },
    '2026-12-05 Kühtai: Anna 50, Ben 49',
  ],
  [
    '5.12.26;Kühtai;Anna, Ben;63',
    { sharedAmountMode: 'perPerson' },
    '2026-12-05 Kühtai: Anna 6300, Ben 6300',
  ],
] as const)(
  'the ambiguous row %j raises a question that %j answers',
  async (row, answers, expectedVisit) => {
    const [topic] = Object.keys(answers);
    expect((await importIntoFamily(createCsv(row))).question).toMatchObject({
      topic,
      lineNumber: 2,
    });
    expect((await importIntoFamily(createCsv(row), { answers })).visits).toEqual([expectedVisit]);
  },
);

test.each([
  ['5.12.26;Kühtai;Anna;63', ['date', 'destination', 'profile', 'amount']],
  [
    'Termin;Mitglied;Berg;Geld\n5.12.26;Anna;Kühtai;63',
    ['date', 'profile', 'destination', 'amount'],
  ],
  [
    'Datum;Ziel;Anna;Oma;Summe\n5.12.26;Kühtai;63;50;113',
    ['date', 'destination', 'personAmount', 'personAmount', 'ignored'],
  ],
  [
    'Datum;Ziel;Personen;Betrag\n5.12.26;Kühtai;2;126',
    ['date', 'destination', 'ignored', 'amount'],
  ],
  [
    'Datum;Ziel;Person;Betrag;Betrag\n5.12.26;Kühtai;Anna;63;5',
    ['date', 'destination', 'profile', 'amount', 'ignored'],
  ],
])('unrecognised columns of %j are proposed for mapping as %j', async (csv, roles) => {
  expect(await importIntoFamily(csv)).toMatchObject({ isCertain: false, roles });
});

test.each(['x;;X', 'ja;nein;ja', '1;0;1'])(
  'the attendance marks %j take the fares',
  async (marks) => {
    const { visits } = await importIntoFamily(`Datum;Ziel;Anna;Ben;Clara\n5.12.26;Kühtai;${marks}`);
    expect(visits).toEqual(['2026-12-05 Kühtai: Anna 6300, Clara 3450']);
  },
);
