import fc from 'fast-check';

import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createScenarioRecords } from '../../../dev/scenarios/seedScenario';
import { createVisit } from '../../../test/helpers/recordFactories';
import { getRecordKey } from '../../domain/records';
import { openRecordRepository } from './recordRepository';
import { NewerSchemaError, StorageWriteError } from './storageErrors';

const openRepository = async (storage) => openRecordRepository(storage, await storage.getAllKeys());
const createEntry = (id, isPending = true, updatedAt = 1) => ({
  record: createVisit({ id: `visit-${id}`, updatedAt }),
  isPending,
});
const createEntries = (count) => Array.from({ length: count }, (_, index) => createEntry(index));
const readEntries = (repository) =>
  Object.fromEntries(
    repository
      .listRecords()
      .map((record) => [record.id, repository.getEntry(getRecordKey(record))]),
  );

/**
 * Applies batches key by key, as iOS does, and fails the write with index `failingIndex`. That write
 * still reaches the disk if its key contains `appliedKeyPart`.
 */
function createInterruptedStorage(values, { failingIndex, isKilled, appliedKeyPart }) {
  const counter = { writeCount: 0 };
  function applyWrite(key, write) {
    const writeIndex = counter.writeCount++;
    const isDead = isKilled && writeIndex > failingIndex;
    if (!isDead && (writeIndex !== failingIndex || key.includes(appliedKeyPart))) write();
    if (isDead || writeIndex === failingIndex) throw new Error(`write ${writeIndex} interrupted`);
  }
  const storage = {
    ...createFakeStorage(values),
    multiSet: async (entries) =>
      entries.forEach(([key, value]) => applyWrite(key, () => values.set(key, value))),
    multiRemove: async (keys) => keys.forEach((key) => applyWrite(key, () => values.delete(key))),
  };
  return { storage, counter };
}

const entriesArbitrary = fc.array(
  fc.tuple(fc.nat(60), fc.boolean(), fc.nat()).map((fields) => createEntry(...fields)),
  { minLength: 1, maxLength: 36, size: 'max' },
);
const operationArbitrary = fc.oneof(
  { weight: 4, arbitrary: entriesArbitrary },
  { weight: 4, arbitrary: entriesArbitrary.map((entries) => entries.slice(0, 1)) },
  { weight: 1, arbitrary: fc.constantFrom('clear', 'restart') },
);

function applyToModel(model, operation) {
  return operation === 'clear'
    ? {}
    : { ...model, ...Object.fromEntries(operation.map((entry) => [entry.record.id, entry])) };
}

/** Returns whether the sequence was long enough to reach the failing write. */
async function verifyInterruptedRun(operations, failure) {
  const values = new Map();
  const { storage, counter } = createInterruptedStorage(values, failure);
  let repository = await openRepository(storage);
  // The first model omits the unconfirmed operation; the second, if any, contains all of it.
  let models = [{}];
  for (const operation of operations) {
    if (failure.isKilled && counter.writeCount > failure.failingIndex) break;
    if (operation === 'restart') {
      repository = await openRepository(storage);
      continue;
    }
    try {
      await (operation === 'clear' ? repository.clear() : repository.write(operation));
      models = models.map((model) => applyToModel(model, operation));
    } catch (error) {
      expect(error).toBeInstanceOf(StorageWriteError);
      if (failure.isKilled) models.push(applyToModel(models[0], operation));
    }
  }
  expect(models).toContainEqual(readEntries(await openRepository(createFakeStorage(values))));
  expect(readEntries(repository)).toEqual(models[0]);
  return counter.writeCount > failure.failingIndex;
}

test.each([
  { isKilled: true, appliedKeyPart: 'none' },
  { isKilled: true, appliedKeyPart: 'gipfelplus/' },
  { isKilled: false, appliedKeyPart: 'none' },
  { isKilled: false, appliedKeyPart: '/commit/' },
])('an interruption at any write keeps confirmed saves and half-applies nothing: %j', (failure) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 3, maxLength: 8 }),
      async (operations) => {
        let failingIndex = 0;
        while (await verifyInterruptedRun(operations, { ...failure, failingIndex }))
          failingIndex += 1;
      },
    ),
    { numRuns: 25 },
  ),
);

test.each([150, 15_000])(
  'each save writes one key of at most 14 KB with %d stored visits',
  async (visitCount) => {
    const storage = createFakeStorage();
    const repository = await openRepository(storage);
    const entries = createScenarioRecords(
      { scenario: 'family', visitCount: visitCount + 30 },
      '2027-01-07',
    ).map((record) => ({ record, isPending: true }));
    await repository.write(entries.slice(0, -30));

    const multiSet = jest.spyOn(storage, 'multiSet');
    for (const entry of [...entries.slice(-30), entries[100]]) await repository.write([entry]);
    const writes = multiSet.mock.calls.flatMap(([keyValues]) => keyValues);
    expect(writes).toHaveLength(31);
    expect(Math.max(...writes.map(([, value]) => Buffer.byteLength(value)))).toBeLessThanOrEqual(
      14_000,
    );
  },
);

test('pending flags survive a restart', async () => {
  const storage = createFakeStorage();
  await (await openRepository(storage)).write([createEntry(1, true), createEntry(2, false)]);
  expect([...(await openRepository(storage)).getPendingKeys()]).toEqual(['visit:visit-1']);
});

test('a failed read rejects instead of opening an empty repository', async () => {
  const storage = {
    ...createFakeStorage(),
    multiGet: () => Promise.reject(new Error('I/O error')),
  };
  await expect(openRepository(storage)).rejects.toThrow('I/O error');
});

test.each(['[{"record":', '', 'null', '{}', '[{}]', '[{"record":{"kind":"visit","id":"a"}}]'])(
  'the unreadable page %j is reported and never overwritten, and the rest opens',
  async (corruptText) => {
    const values = new Map();
    const storage = createFakeStorage(values);
    await (await openRepository(storage)).write(createEntries(20));
    const corruptKey = 'gipfelplus/page/1/1';
    values.set(corruptKey, corruptText);

    const repository = await openRepository(storage);
    expect(repository.unreadableKeys).toEqual([corruptKey]);
    expect(repository.listRecords()).toHaveLength(16);
    await repository.write(createEntries(40));
    expect(values.get(corruptKey)).toBe(corruptText);
    expect((await openRepository(storage)).listRecords()).toHaveLength(40);
  },
);

test('data with a newer schemaVersion is refused and left untouched', async () => {
  const entries = [
    ['gipfelplus/schemaVersion', '2'],
    ['gipfelplus/page/0/7', 'future format'],
  ];
  const values = new Map(entries);
  await expect(openRepository(createFakeStorage(values))).rejects.toBeInstanceOf(NewerSchemaError);
  expect([...values]).toEqual(entries);
});

test('clear leaves no record content in storage', async () => {
  const values = new Map();
  const repository = await openRepository(createFakeStorage(values));
  await repository.write(createEntries(40));
  await repository.clear();
  expect([...values.values()].join()).not.toContain('visit');
});
