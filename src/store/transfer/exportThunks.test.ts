import fc from 'fast-check';

import { FAMILY_PROFILES } from '../../../dev/scenarios/household';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { createAttendee, createVisit } from '../../../test/helpers/recordFactories';
import {
  captureExport,
  describeVisits,
  getRecordsByKey,
  importCsvFile,
  readBackup,
} from '../../../test/helpers/transfer';
import { catalog } from '../../data/catalog';
import { TICKET_TYPES } from '../../domain/enums';
import { MAX_AMOUNT_CENTS } from '../../domain/inputLimits';
import { addCalendarDays } from '../../domain/isoDate';
import { createSaveChange } from '../../domain/recordChanges';
import { formattersByLanguage } from '../../i18n/formatters';
import { commitChanges } from '../records/recordThunks';
import { selectVisit } from '../selectors/ledgerSelectors';
import { exportBackup, exportCsv, exportJson } from './exportThunks';
import { restoreBackup } from './restoreThunks';

const textArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...'=+-@\'",;\t\n ü€'),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    ),
    minLength: 1,
    maxLength: 8,
  })
  .map((text) => text.trim())
  .filter(Boolean);

const visitArbitrary = fc
  .record({
    destinationId: fc.oneof(
      fc.constant('custom'),
      fc.constantFrom(...catalog.destinations.map(({ id }) => id)),
    ),
    date: fc.nat(90).map((dayCount) => addCalendarDays('2026-10-01', dayCount)),
    companion: fc.option(textArbitrary, { nil: undefined }),
    attendees: fc
      .tuple(
        fc.subarray(FAMILY_PROFILES, { minLength: 1 }),
        fc.nat(MAX_AMOUNT_CENTS),
        fc.constantFrom(...TICKET_TYPES),
      )
      .map(([profiles, amountCents, ticketType]) =>
        profiles.map((profile) => ({ ...createAttendee(profile, amountCents), ticketType })),
      ),
  })
  .map(createVisit);

test('generated data survives a round trip through JSON and through CSV in both languages', async () => {
  const visitsArbitrary = fc.array(visitArbitrary, { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(
      visitsArbitrary,
      textArbitrary,
      fc.constantFrom('de', 'en'),
      async (visits, name, language) => {
        const { store } = await createTestStore({ scenario: 'family' });
        const destination = {
          kind: 'destination',
          id: 'custom',
          name,
          category: 'other',
          custom: true,
        } as const;
        await store.dispatch(
          commitChanges(
            [destination, { ...FAMILY_PROFILES[3], name }, ...visits].map(createSaveChange),
          ),
        );

        const { store: jsonStore } = await createTestStore();
        await jsonStore.dispatch(
          restoreBackup(await readBackup(await captureExport(store, exportJson()))),
        );
        expect(getRecordsByKey(jsonStore)).toEqual(getRecordsByKey(store));

        const csv = await captureExport(store, exportCsv(formattersByLanguage[language]));
        expect(await importCsvFile(store, csv)).toMatchObject({
          isCertain: true,
          problems: [],
          plan: { changes: [] },
        });
        const { store: csvStore } = await createTestStore({ scenario: 'family' });
        await importCsvFile(csvStore, csv);
        expect(describeVisits(csvStore)).toEqual(describeVisits(store));
        for (const { id, companion, attendees } of visits) {
          const importedVisit = selectVisit(csvStore.getState(), id);
          expect(importedVisit?.companion).toBe(companion);
          expect(importedVisit?.attendees[0].ticketType).toBe(attendees[0].ticketType);
        }
      },
    ),
  );
});

test.each([
  [
    'de',
    'Datum;Ziel;Kategorie;Person;Ticket;Ersparnis (€);Begleitung;visitId',
    `05.01.2027;Axamer Lizum;Bergbahn;Anna;Erwachsene;67,00;"'=1+1";a`,
  ],
  [
    'en',
    'Date,Destination,Category,Person,Ticket,Saved (€),Companion,visitId',
    `2027-01-05,Axamer Lizum,Lift,Anna,Adult,67.00,"'=1+1",a`,
  ],
] as const)(
  'exportCsv writes the Excel dialect of language %s and keeps a formula as text',
  async (language, header, row) => {
    const { store } = await createTestStore({ scenario: 'single' });
    await store.dispatch(
      commitChanges([createSaveChange(createVisit({ id: 'a', companion: '=1+1' }))]),
    );
    const csv = await captureExport(store, exportCsv(formattersByLanguage[language]));
    expect(csv.toString()).toBe(`\ufeff${header}\r\n${row}\r\n`);
  },
);

test('exportBackup spans several chunks, keeps photos that contain ZIP signatures and counts absent ones', async () => {
  const { store, services } = await createTestStore({
    scenario: 'family',
    visitCount: 1_100,
    photoCount: 2,
  });
  await store.dispatch(commitChanges([createSaveChange(createVisit({ photoId: 'photo' }))]));
  const photo = new Uint8Array(
    Buffer.from('\xff\xd8PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06'.repeat(9), 'latin1'),
  );
  await services.photoStorage.writePhoto('photo', photo);
  const onProgress = jest.fn();
  expect(await store.dispatch(exportBackup(onProgress))).toEqual({ missingPhotoCount: 2 });
  expect(onProgress).toHaveBeenLastCalledWith(1);

  const target = await createTestStore();
  await target.store.dispatch(
    restoreBackup(await readBackup(await captureExport(store, exportBackup()))),
  );
  expect(getRecordsByKey(target.store)).toEqual(getRecordsByKey(store));
  expect(await target.services.photoStorage.readPhoto('photo')).toEqual(photo);
});
