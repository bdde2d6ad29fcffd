import { createTestStore } from '../../../test/helpers/createTestStore';
import { createVisit } from '../../../test/helpers/recordFactories';
import { createSaveChange } from '../../domain/recordChanges';
import { commitChanges } from '../records/recordThunks';
import { todayChanged } from '../runtimeSlice';
import { listMissingPhotoIds } from './listMissingPhotoIds';
import { selectStoredMemories, selectYearAgoMemory } from './memorySelectors';

async function createStoreWithPhotos() {
  const { store, services } = await createTestStore({ scenario: 'single' });
  const visits = [
    createVisit({ date: '2027-01-01', photoId: 'older' }),
    createVisit({ date: '2027-01-03' }),
    createVisit({ date: '2027-01-04', photoId: 'newer' }),
  ];
  await store.dispatch(commitChanges(visits.map(createSaveChange)));
  return { store, services };
}

test.each([
  ['2028-01-01', 'older'],
  ['2028-01-03', 'newer'],
  ['2028-01-07', 'newer'],
  ['2028-01-08', undefined],
])('selectYearAgoMemory on %s has the photoId %s', async (today, expectedPhotoId) => {
  const { store } = await createStoreWithPhotos();
  store.dispatch(todayChanged(today));
  expect(selectYearAgoMemory(store.getState())?.photoId).toBe(expectedPhotoId);
});

test('fault case 18: a visit whose photo file is absent gets no memory tile', async () => {
  const { store, services } = await createStoreWithPhotos();
  await services.photoStorage.writePhoto('older', new Uint8Array([1]));
  const missingPhotoIds = await store.dispatch(listMissingPhotoIds());
  expect(missingPhotoIds).toEqual(['newer']);
  expect(selectStoredMemories(store.getState(), new Set(missingPhotoIds))).toMatchObject([
    { photoId: 'older' },
  ]);
});
