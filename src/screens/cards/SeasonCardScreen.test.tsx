import { fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeImageExporter } from '../../../dev/fakes/createFakeImageExporter';
import { createFakePhotoStorage } from '../../../dev/fakes/createFakePhotoStorage';
import { flushFrames, renderApp } from '../../../test/helpers/renderApp';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { saveSeasonCard, selectSeasonCards } from '../../store/cards/seasonCards';
import { selectMemories } from '../../store/memories/memorySelectors';

const HIDDEN = { includeHiddenElements: true };

/** Starts saving a collage of two photos, of which only the first has loaded. */
async function startCollageExport() {
  const photoStorage = createFakePhotoStorage();
  const imageExporter = createFakeImageExporter(new Set());
  const saveImage = jest.spyOn(imageExporter, 'saveImage');
  const { store, services } = await createTestStore({
    scenario: 'family',
    photoCount: 2,
    services: { photoStorage, imageExporter },
  });
  for (const { photoId } of selectMemories(store.getState()))
    await photoStorage.writePhoto(photoId, new Uint8Array([1]));
  await renderApp({ path: 'season/card', services });

  fireEvent.press(screen.getByTestId('card-template-collage'));
  fireEvent.press(screen.getByTestId('season-card-save'));
  await flushFrames();
  const stage = screen.getByTestId('card-export-stage', HIDDEN);
  fireEvent(stage, 'layout');
  const [firstPhoto, secondPhoto] = within(stage).getAllByTestId('collage-photo', HIDDEN);
  fireEvent(firstPhoto, 'load');
  await flushFrames();
  return { saveImage, pendingPhoto: secondPhoto };
}

test('the capture starts only after the last photo has loaded', async () => {
  const { saveImage, pendingPhoto } = await startCollageExport();
  expect(saveImage.mock.calls.length).toBe(0);
  fireEvent(pendingPhoto, 'load');
  await flushFrames();
  expect(saveImage.mock.calls.length).toBe(1);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

test('a photo that fails to load cancels the capture with a message', async () => {
  const { saveImage, pendingPhoto } = await startCollageExport();
  fireEvent(pendingPhoto, 'error');
  await flushFrames();
  expect(saveImage.mock.calls.length).toBe(0);
  expect(screen.getByText(/A photo could not be loaded/)).toBeOnTheScreen();
  expect(screen.queryByTestId('card-export-stage', HIDDEN)).toBeNull();
});

test('cardId opens the season, template, format and figures of the saved card', async () => {
  const { store, services } = await createTestStore({ scenario: 'demo' });
  await store.dispatch(
    saveSeasonCard('season-2025', {
      template: 3,
      format: 'square',
      figures: ['visitCount'],
      photoIds: [],
    }),
  );
  const [{ id }] = selectSeasonCards(store.getState());
  await renderApp({ path: `season/card?cardId=${id}`, services });

  expect(screen.getByTestId('card-template-poster')).toBeChecked();
  expect(screen.getByTestId('card-format-square')).toBeChecked();
  expect(
    within(screen.getByTestId('card-preview')).getByLabelText(/^Season 2025\/26, Visits: \d+$/),
  ).toBeOnTheScreen();
});
