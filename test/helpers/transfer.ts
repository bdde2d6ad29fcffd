import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeFile } from '../../dev/fakes/createFakeFilePicker';
import { getRecordKey } from '../../src/domain/records';
import { detectColumns } from '../../src/domain/transfer/csvColumns';
import { readCsvEntries, type CsvAnswers } from '../../src/domain/transfer/csvEntries';
import { DEFAULT_CSV_CHOICES, type CsvChoices } from '../../src/domain/transfer/csvTypes';
import { readImportFile } from '../../src/domain/transfer/readImportFile';
import type { AppStore } from '../../src/store/openAppStore';
import { selectToday } from '../../src/store/runtimeSlice';
import { selectDestination } from '../../src/store/selectors/destinationSelectors';
import { selectDayLedgers } from '../../src/store/selectors/ledgerSelectors';
import { selectProfiles, selectProfilesById } from '../../src/store/selectors/profileSelectors';
import type { AppThunk } from '../../src/store/storeTypes';
import { createCsvPlanSelector, importCsv } from '../../src/store/transfer/csvImportThunks';

type FileContent = Uint8Array | string;

export function readFixture(path: string) {
  return readFileSync(join(__dirname, '../fixtures', path));
}

export function createCsv(...rows: string[]) {
  return ['Datum;Ziel;Person;Betrag', ...rows].join('\n');
}

/** Runs an export and returns the bytes that it shares. */
export function captureExport(store: AppStore, exportThunk: AppThunk<Promise<unknown>>) {
  return store.dispatch(async (dispatch, _getState, { services }) => {
    const chunks: Uint8Array[] = [];
    services.fileSharing = {
      shareFile: async ({ writeContent }) => writeContent((chunk) => chunks.push(chunk)),
    };
    await dispatch(exportThunk);
    return Buffer.concat(chunks);
  });
}

export async function readBackup(content: FileContent) {
  const file = await readImportFile(createFakeFile(content));
  if (file.format !== 'backup') throw new Error(`format must be backup, received ${file.format}`);
  return file.backup;
}

export function getRecordsByKey(store: AppStore) {
  return store.dispatch((_dispatch, _getState, { repository }) =>
    Object.fromEntries(repository.listRecords().map((record) => [getRecordKey(record), record])),
  );
}

/** Imports like the screen does, accepting the detected columns. An open question stops the import. */
export async function importCsvFile(
  store: AppStore,
  content: FileContent,
  { answers = {}, choices }: { answers?: CsvAnswers; choices?: Partial<CsvChoices> } = {},
) {
  const file = await readImportFile(createFakeFile(content));
  if (file.format !== 'csv') throw new Error(`format must be csv, received ${file.format}`);
  const state = store.getState();
  const profiles = selectProfiles(state);
  const { roles, isCertain } = detectColumns(file.table, profiles);
  const profileNames = profiles.map(({ name }) => name);
  const reading = readCsvEntries(file.table, {
    roles,
    answers,
    today: selectToday(state),
    profileNames,
  });
  const selectPlan = createCsvPlanSelector({
    entries: reading.question ? [] : reading.entries,
    choices: { ...DEFAULT_CSV_CHOICES, ...choices },
    defaultProfileName: 'Me',
  });
  const plan = selectPlan(state);
  const problems = [...reading.problems, ...plan.problems].map(
    ({ lineNumber, code }) => `${lineNumber} ${code}`,
  );
  return {
    ...reading,
    roles,
    isCertain,
    plan,
    problems,
    result: await store.dispatch(importCsv(selectPlan)),
  };
}

/** One line per visit, such as `2026-12-05 Kühtai: Anna 6300, Clara 3800`. */
export function describeVisits(store: AppStore) {
  const state = store.getState();
  return selectDayLedgers(state)
    .flatMap((day) => day.visits)
    .map(({ date, destinationId, attendees }) => {
      const amounts = attendees.map(
        ({ profileId, savedAmountCents }) =>
          `${selectProfilesById(state).get(profileId)?.name} ${savedAmountCents}`,
      );
      return `${date} ${selectDestination(state, destinationId)?.name}: ${amounts.join(', ')}`;
    });
}
