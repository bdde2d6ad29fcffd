import { createTestStore } from '../../../test/helpers/createTestStore';
import { ben, clara, createAttendee, createVisit } from '../../../test/helpers/recordFactories';
import { createDeleteChange, createSaveChange } from '../../domain/recordChanges';
import { commitChanges } from '../records/recordThunks';
import { selectSeasonParticipants } from './selectSeasonParticipants';

test('selectSeasonParticipants omits a profile with neither a pass nor a visit', async () => {
  const { store } = await createTestStore({ scenario: 'family' });
  await store.dispatch(
    commitChanges([
      ...[ben, clara].map(({ id }) =>
        createDeleteChange({ kind: 'seasonPass', id: `season-2026~${id}` }),
      ),
      createSaveChange(createVisit({ attendees: [createAttendee(clara, 0)] })),
    ]),
  );
  const participants = selectSeasonParticipants(store.getState(), 'season-2026');
  expect(participants.map(({ name }) => name)).toEqual(['Anna', 'Clara', 'David']);
});
