import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { pinClock } from '../../../test/helpers/clock';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { flushFrames, renderApp } from '../../../test/helpers/renderApp';
import type { AppServices } from '../../services/AppServices';
import { selectPendingVisitForm } from '../../store/visits/visitPhotos';

const FORM_OPTIONS = { scenario: 'single', path: 'visits/new?destinationId=kuehtai' } as const;

async function pressControl(testId: string) {
  fireEvent.press(await screen.findByTestId(testId));
  await flushFrames();
}

/** Saves the form, unmounts the app and returns the state that a restart reads. */
async function saveAndRestart(services: AppServices) {
  await pressControl('visit-save');
  await screen.findByText(/Visit added/);
  screen.unmount();
  const state = (await createTestStore({ services })).store.getState();
  return { state, visits: Object.values(state.records.visitsByDate).flat() };
}

test('a failed write keeps the form, and a failed photo copy saves the visit without a photo', async () => {
  const { services } = await renderApp(FORM_OPTIONS);
  fireEvent.changeText(screen.getByTestId('attendee-amount'), '12,5');
  jest.spyOn(services.photoStorage, 'writePhoto').mockRejectedValue(new Error('disk full'));
  await pressControl('visit-photo-library');
  expect(await screen.findByText('The visit will be saved without a photo.')).toBeOnTheScreen();

  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
  await pressControl('visit-save');
  expect(await screen.findByText(/could not write to its storage/)).toBeOnTheScreen();
  expect(screen.getByTestId('attendee-amount')).toHaveDisplayValue('12,5');

  const { visits } = await saveAndRestart(services);
  expect(visits).toMatchObject([{ attendees: [{ savedAmountCents: 1250 }] }]);
  expect(visits[0]).not.toHaveProperty('photoId');
});

test('fault case 9: after a night in the background, default date and picker maximum are the new day', async () => {
  const DatePicker = jest.fn(() => null);
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { services } = await renderApp({
    ...FORM_OPTIONS,
    now: '2027-01-07T23:50:00+01:00',
    services: { DatePicker },
  });
  pinClock('2027-01-08T07:00:00+01:00');
  await act(async () => {
    for (const [type, listener] of addEventListener.mock.calls)
      if (type === 'change') listener('active');
  });

  await pressControl('visit-date');
  expect(DatePicker).toHaveBeenLastCalledWith(
    expect.objectContaining({ value: '2027-01-08', maximumDate: '2027-01-08' }),
    undefined,
  );
  expect((await saveAndRestart(services)).visits).toMatchObject([{ date: '2027-01-08' }]);
});

test('the form and the photo return when the system ends the app during picking', async () => {
  const jpegBytes = new Uint8Array([1, 2, 3]);
  const { services } = await renderApp({
    ...FORM_OPTIONS,
    services: {
      photoPicker: {
        pickPhoto: () => new Promise(() => undefined),
        getPendingPhoto: async () => ({ status: 'picked', jpegBytes }),
      },
    },
  });
  fireEvent.changeText(screen.getByTestId('visit-companion'), 'Oma');
  await pressControl('visit-photo-camera');
  screen.unmount();

  await renderApp({ services });
  expect(await screen.findByTestId('visit-companion')).toHaveDisplayValue('Oma');
  const { state, visits } = await saveAndRestart(services);
  expect(visits).toMatchObject([{ destinationId: 'kuehtai', companion: 'Oma' }]);
  expect(await services.photoStorage.readPhoto(visits[0]!.photoId!)).toEqual(jpegBytes);
  expect(selectPendingVisitForm(state).form).toBeNull();
});
