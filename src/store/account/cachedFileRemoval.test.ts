import { createTestStore } from '../../../test/helpers/createTestStore';
import { deleteLocalData } from './sessionThunks';

test('deleteLocalData deletes the cached copies of shared and picked files', async () => {
  const fileSharing = { shareFile: jest.fn(), deleteCachedFiles: jest.fn() };
  const { store } = await createTestStore({ scenario: 'single', services: { fileSharing } });
  await store.dispatch(deleteLocalData());
  expect(fileSharing.deleteCachedFiles).toHaveBeenCalledTimes(1);
});
