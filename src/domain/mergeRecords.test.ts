import fc from 'fast-check';

import { createVisit } from '../../test/helpers/recordFactories';
import { mergeRecords } from './mergeRecords';
import { getRecordKey } from './records';

const versionArbitrary = fc
  .record({
    id: fc.constantFrom('a', 'b', 'c'),
    updatedAt: fc.nat(3),
    companion: fc.constantFrom('Oma', 'Opa', null),
  })
  .map(({ companion, ...identity }) =>
    companion
      ? createVisit({ ...identity, companion })
      : { kind: 'visit', ...identity, isDeleted: true },
  );

function applyBatches(batches) {
  const recordsByKey = new Map();
  for (const batch of batches) {
    for (const record of mergeRecords((key) => recordsByKey.get(key), batch).accepted)
      recordsByKey.set(getRecordKey(record), record);
  }
  return recordsByKey;
}

test('the result is independent of order, batching and repetition', () => {
  fc.assert(
    fc.property(fc.array(versionArbitrary), (versions) => {
      const singleBatches = [...versions.toReversed(), ...versions].map((version) => [version]);
      expect(applyBatches(singleBatches)).toEqual(applyBatches([versions]));
    }),
  );
});

test.each([
  ['accepted', 6],
  ['unchanged', 5],
  ['superseded', 4],
])(
  'a version is %s with updatedAt %d against 5, whatever its key order',
  (expectedGroup, updatedAt) => {
    const currentVisit = createVisit({ updatedAt: 5 });
    const incomingVisit = Object.fromEntries(
      Object.entries({ ...currentVisit, updatedAt }).reverse(),
    );
    expect(mergeRecords(() => currentVisit, [incomingVisit])).toEqual({
      accepted: [],
      unchanged: [],
      superseded: [],
      [expectedGroup]: [incomingVisit],
    });
  },
);
