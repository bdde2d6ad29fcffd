import { createTestStore } from '../../../test/helpers/createTestStore';
import { describeVisits, importCsvFile } from '../../../test/helpers/transfer';

const EXPECTED_VISITS = [
  '2026-12-05 Kühtai: Anna 6300, Ben 6300',
  '2026-12-19 Telfer Bad: Anna 750, Ben 750, Clara 750',
];

async function importLines(lines: readonly string[]) {
  const { store } = await createTestStore({ scenario: 'family' });
  const result = await importCsvFile(store, Buffer.from(lines.join('\r\n'), 'latin1'), {
    answers: { passStartYear: 2026, sharedAmountMode: 'perPerson' },
  });
  return { ...result, visits: describeVisits(store) };
}

test.each(
  Object.entries({
    'merged date and destination cells': [
      'Datum;Wo;Wer;Preis',
      '05.12.2026;Kühtai;Anna;63',
      ';;Ben;63',
      '19.12.2026;Telfer Bad;Anna;7,5',
      ';;Ben;7,5',
      ';;Clara;7,5',
    ],
    'ditto marks': [
      'Datum;Wo;Wer;Preis',
      '5.12.;Kühtai;Anna;63,-',
      '5.12.;"""";Ben;""""',
      '19.12.;Telfer Bad;Anna;7,50',
      '19.12.;detto;Ben;dto.',
      '"-""-";"-""-";Clara;"-""-"',
    ],
    'the purchase of the pass and dated subtotals': [
      'Datum;Ziel;Wer;Betrag',
      '01.10.2026;Kauf Freizeitticket Tirol 2026/27;Anna;789',
      '05.12.2026;Kühtai;Anna+Ben;63',
      '19.12.2026;Telfer Bad;Anna+Ben+Clara;7,5',
      '31.12.2026;Summe Dezember;Anna;70,5',
    ],
    'names that only spaces separate': [
      'Wann?;Was?;Wer war dabei?;Preis pro Person',
      '5.12.26;Kühtai;Anna Ben;63',
      '19.12.26;Telfer Bad;anna ben clara;7,5',
    ],
    'a running total named as the saved amount': [
      'Datum;Ziel;Wer;Preis;Ersparnis',
      '5.12.26;Kühtai;Anna;63;63',
      '5.12.26;Kühtai;Ben;63;126',
      '19.12.26;Telfer Bad;Anna;7,5;133,5',
      '19.12.26;Telfer Bad;Ben;7,5;141',
      '19.12.26;Telfer Bad;Clara;7,5;148,5',
      ';;;148,5;148,5',
    ],
    'a balance that starts at minus the pass price': [
      'Datum;Ziel;Wer;Preis;Gespart',
      '5.12.26;Kühtai;Anna;63;-726',
      '5.12.26;Kühtai;Ben;63;-663',
      '19.12.26;Telfer Bad;Anna;7,5;-655,5',
      '19.12.26;Telfer Bad;Ben;7,5;-648',
      '19.12.26;Telfer Bad;Clara;7,5;-640,5',
    ],
    'a summary block beside the table': [
      'Datum;Ziel;Wer;Preis;;Ticketpreis;789',
      '5.12.26;Kühtai;Anna, Ben;63;;Noch offen;640,5',
      '19.12.26;Telfer Bad;Anna, Ben, Clara;7,5;;;',
    ],
    'an empty column with the more specific name': [
      'Datum;Ziel;Wer;Betrag;Ersparnis',
      '5.12.26;Kühtai;Anna & Ben;63;',
      '19.12.26;Telfer Bad;Anna & Ben & Clara;7,5;',
    ],
    'a header of two rows and unlabelled totals': [
      'Datum;Ziel;Ersparnis;;',
      ';;Anna;Ben;Clara',
      '5.12.26;Kühtai;63;63;',
      '19.12.26;Telfer Bad;7,5;7,5;7,5',
      ';;70,5;70,5;7,5',
    ],
    'a second table with other columns': [
      'Datum;Skigebiet;Anna;Ben;',
      '5.12.26;Kühtai;63;63;',
      'Schwimmen;;;;',
      'Clara;Datum;Einrichtung;Anna;Ben',
      '7,5;19.12.26;Telfer Bad;7,5;7,5',
    ],
    'prefilled calendar and template rows': [
      'Nr.;Datum;Ziel;Anna;Ben;Clara;Summe',
      '1;05.12.2026;Kühtai;63;63;;126,00',
      '2;06.12.2026;;;;;0,00',
      '3;19.12.2026;Telfer Bad;7,5;7,5;7,5;22,50',
      '4;09.01.2027;;;;;0,00',
      '5;;;;;;0,00',
    ],
    'prices with and without the pass': [
      'Datum;Ziel;Wer;Preis ohne Freizeitticket;Preis mit Freizeitticket',
      '5.12.26;Kühtai;Anna/Ben;63;gratis',
      '19.12.26;Telfer Bad;Anna/Ben;10;2,5',
      '19.12.26;Telfer Bad;Clara;7,5;inkl.',
    ],
  }),
)('a spreadsheet with %s is read completely', async (_description, lines) => {
  const { problems, visits } = await importLines(lines);
  expect({ problems, visits }).toEqual({ problems: [], visits: EXPECTED_VISITS });
});

test('a 1 among dashes, marks and counts is attendance instead of one euro', async () => {
  expect(
    await importLines([
      'Datum;Ziel;Anna;Ben;Clara',
      '5.12.26;Kühtai;1;-;x',
      '6.12.26;Kühtai;1;2;',
      '7.12.26;Kühtai;0,5;;',
    ]),
  ).toMatchObject({
    problems: ['3 attendanceCount', '4 attendanceCount'],
    visits: ['2026-12-05 Kühtai: Anna 6300, Clara 3450'],
  });
});

test.each([
  ['Alle', 'Anna 500, Ben 500, Clara 500, David 500'],
  ['alle außer Clara und Ben', 'Anna 500, David 500'],
])('%j stands for the profiles', async (text, expectedAttendees) => {
  const { visits } = await importLines(['Wann;Wohin;Wer;Preis', `05.Dez;Kühtai;${text};5`]);
  expect(visits).toEqual([`2026-12-05 Kühtai: ${expectedAttendees}`]);
});

test('"alle" is left to the preview when the file names people without a profile', async () => {
  const { plan } = await importLines(['Wann;Wo;Wer', '5.12.26;Kühtai;alle', '6.12.26;Kühtai;Oma']);
  expect(plan.profileAssignments).toMatchObject([{ text: 'alle' }, { text: 'Oma' }]);
});

test('unlabelled totals per person directly below the table are not merged cells', async () => {
  expect(
    await importLines(['Datum;Ziel;Wer;Preis', '5.12.26;Kühtai;Anna;63', ';;Anna;63', ';;Ben;0']),
  ).toMatchObject({
    problems: ['3 missingDate', '4 missingDate'],
    visits: ['2026-12-05 Kühtai: Anna 6300'],
  });
});

test('a person with free admission attends with 0 cents', async () => {
  const { visits } = await importLines(['Datum;Ziel;Anna;Clara', '5.12.26;Kühtai;63;gratis']);
  expect(visits).toEqual(['2026-12-05 Kühtai: Anna 6300, Clara 0']);
});

test.each([
  ['Wer;Tageskarte;Kosten', 'Anna;63;12', ['profile', 'price', 'ignored']],
  ['Wer;Preis;Selbstbehalt', 'Anna;63;12', ['profile', 'price', 'ignored']],
  ['Wer;Anzahl;Preis', 'Anna;2;63', ['profile', 'ignored', 'price']],
  ['Erwachsene;Kinder;Gesamt', '2;1;160,5', ['ignored', 'ignored', 'amount']],
])(
  'the columns %j with the cells %j are proposed for mapping as %j',
  async (names, cells, roles) => {
    expect(await importLines([`Datum;Ziel;${names}`, `5.12.26;Kühtai;${cells}`])).toMatchObject({
      isCertain: false,
      roles: ['date', 'destination', ...roles],
    });
  },
);
