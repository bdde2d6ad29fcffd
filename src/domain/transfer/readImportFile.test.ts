import { strToU8, zipSync } from 'fflate';

import { createFakeFile } from '../../../dev/fakes/createFakeFilePicker';
import { createCsv, readBackup, readFixture } from '../../../test/helpers/transfer';
import { MIN_COMPILED_RECORD_COUNT } from '../createSchemaSelector';
import { MAX_IMPORT_BYTES, MAX_IMPORT_RECORD_COUNT, MAX_PHOTO_BYTES } from '../inputLimits';
import { readImportFile } from './readImportFile';

const jsonText = readFixture('version-1/backup.json').toString();
const jsonBytes = strToU8(jsonText);
const windows1252Bytes = Buffer.from(jsonText.replace('€', '\x80'), 'latin1');
const { records } = JSON.parse(jsonText);
const createJson = (overrides: object) => JSON.stringify({ ...JSON.parse(jsonText), ...overrides });

/** Overwrites a 32-bit field of the first central directory header. */
function patchDirectory(archive: Uint8Array, fieldOffset: number, value: number) {
  const buffer = Buffer.from(archive);
  buffer.writeUInt32LE(value, buffer.indexOf('PK\x01\x02') + fieldOffset);
  return buffer;
}

const UNUSABLE_FILES: [description: string, code: string, create: () => Uint8Array | string][] = [
  ['an empty file', 'empty', () => ''],
  ['fault case 2: a byte order mark alone', 'empty', () => '\ufeff'],
  ['a PDF', 'unsupportedFormat', () => '%PDF-1.7'],
  ['an HTML page', 'unsupportedFormat', () => '<!doctype html><p>Sign in</p>'],
  ['an .xlsx file', 'workbook', () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['an .xls file', 'workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['truncated JSON', 'malformedJson', () => jsonText.slice(0, 500)],
  ['JSON below a comment', 'malformedJson', () => `// backup\n${jsonText}`],
  ['JSON in Windows-1252', 'notUnicode', () => windows1252Bytes],
  [
    'archived JSON in Windows-1252',
    'notUnicode',
    () => zipSync({ 'backup.json': windows1252Bytes }),
  ],
  ['JSON of another app', 'notBackup', () => '[{"visits":[]}]'],
  ['a newer schemaVersion', 'newerSchema', () => createJson({ schemaVersion: 2, records: {} })],
  ['a missing schemaVersion', 'unknownSchema', () => createJson({ schemaVersion: undefined })],
  [
    'too many records',
    'tooManyRecords',
    () => createJson({ records: Array(MAX_IMPORT_RECORD_COUNT + 1).fill(records[0]) }),
  ],
  [
    'too many rows',
    'tooManyRecords',
    () => createCsv('5.12.26;Kühtai;Anna;1\n'.repeat(MAX_IMPORT_RECORD_COUNT + 1)),
  ],
  ['too many columns', 'tooManyColumns', () => createCsv(`5.12.26;Kühtai${';1'.repeat(100)}`)],
  [
    'a truncated archive',
    'corruptArchive',
    () => readFixture('version-1/backup.zip').subarray(0, 600),
  ],
  [
    'an archive with a wrong checksum',
    'corruptArchive',
    () => patchDirectory(zipSync({ 'backup.json': jsonBytes }), 16, 1),
  ],
  [
    'an archive that inflates beyond its declared size',
    'corruptArchive',
    () => patchDirectory(zipSync({ 'backup.json': new Uint8Array(1e6) }), 24, 100),
  ],
  [
    'an archive that inflates beyond the limit',
    'tooLarge',
    () => patchDirectory(zipSync({ 'backup.json': jsonBytes }), 24, MAX_IMPORT_BYTES + 1),
  ],
  [
    'an encrypted archive',
    'encryptedArchive',
    () => patchDirectory(zipSync({ 'backup.json': jsonBytes }), 8, 1),
  ],
  ['an archive without JSON', 'archiveWithoutBackup', () => zipSync({ 'visits.csv': jsonBytes })],
  [
    'an archive with an oversized photo',
    'photoTooLarge',
    () =>
      zipSync({
        'backup.json': jsonBytes,
        'photos/photo-1.jpg': new Uint8Array(MAX_PHOTO_BYTES + 1),
      }),
  ],
  [
    'an unclosed quote',
    'malformedQuotes',
    () => createCsv('5.12.26;"Kühtai;Anna;1', '6.12.26;Kühtai;Anna;1'),
  ],
  ['prose', 'noTable', () => 'Dear Anna, see you at the lift.'],
  ['a header alone', 'noRows', () => createCsv()],
];

test.each(UNUSABLE_FILES)('%s is refused as %s', async (_description, code, createContent) => {
  await expect(readImportFile(createFakeFile(createContent()))).rejects.toMatchObject({ code });
});

test('a file above MAX_IMPORT_BYTES is refused after reading its signature only', async () => {
  const readBytes = jest.fn(createFakeFile(jsonText).readBytes);
  await expect(
    readImportFile({ sizeBytes: MAX_IMPORT_BYTES + 1, readBytes }),
  ).rejects.toMatchObject({ code: 'tooLarge', details: { limit: 50 } });
  expect(readBytes.mock.calls).toEqual([[0, 8]]);
});

describe.each([1, MIN_COMPILED_RECORD_COUNT])('after %i valid records', (validCount) => {
  const validRecords = Array(validCount).fill(records[0]);
  const visit = records.find((record: object) => 'attendees' in record);
  const [attendee] = visit.attendees;
  const readRecords = (...values: unknown[]) =>
    readBackup(createJson({ records: [...validRecords, ...values] }));

  test('every kind of record is read whole, and titles are trimmed', async () => {
    const backup = await readRecords(...records, { ...visit, companion: ' Oma ' });
    expect(backup.records.slice(validCount)).toStrictEqual([
      ...records,
      { ...visit, companion: 'Oma' },
    ]);
  });

  test.each([
    ['id', { id: '../profile' }],
    ['id', { id: 'constructor' }],
    ['kind', { kind: 'entitlement' }],
    ['date', { date: '2027-02-29' }],
    ['proUnlocked', { proUnlocked: true }],
    ['attendees', { attendees: [attendee, attendee] }],
    ['attendees.0.savedAmountCents', { attendees: [{ ...attendee, savedAmountCents: 0.5 }] }],
  ])('an invalid %s is reported with its position', async (field, overrides) => {
    await expect(readRecords({ ...visit, ...overrides })).rejects.toMatchObject({
      code: 'invalidRecord',
      details: { position: validCount + 1, field },
    });
  });
});

test.each([
  ['fault case 2: JSON with a byte order mark', Buffer.from(`\ufeff${jsonText}`)],
  [
    'archived JSON in UTF-16',
    zipSync({ 'backup.json': Buffer.from(`\ufeff${jsonText}`, 'utf16le') }),
  ],
  ['JSON in UTF-16', Buffer.from(`\ufeff${jsonText}`, 'utf16le')],
  [
    'indented JSON with CRLF',
    JSON.stringify(JSON.parse(jsonText), null, 2).replaceAll('\n', '\r\n'),
  ],
])('%s gives the same records', async (_description, content) => {
  expect((await readBackup(content)).records).toEqual(records);
});

test.each(['utf8', 'latin1'] as const)(
  'a %s file whose only umlaut is in row 5001 is decoded',
  async (encoding) => {
    const csv = createCsv(`${'5.12.26;Nordkette;Anna;1\n'.repeat(5_000)}6.12.26;Kühtai;Anna;1`);
    expect(await readImportFile(createFakeFile(Buffer.from(csv, encoding)))).toHaveProperty(
      'table.rows.5000.cells.1',
      'Kühtai',
    );
  },
);

test('a repacked archive yields photos by photoId only, whatever its entries are named', async () => {
  const photo = new Uint8Array([1, 2, 3]);
  const { photoReaders } = await readBackup(
    zipSync({
      'Gipfelplus/backup.json': jsonBytes,
      '__MACOSX/Gipfelplus/._backup.json': photo,
      '../../photo-1.jpg': photo,
      '../../unreferenced.jpg': photo,
    }),
  );
  expect([...photoReaders.keys()]).toEqual(['photo-1']);
  expect(await photoReaders.get('photo-1')?.()).toEqual(photo);
});
