import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeStorage } from '../dev/fakes/createFakeStorage';
import { createTestStore } from '../test/helpers/createTestStore';
import { renderApp } from '../test/helpers/renderApp';

test('opens on Home with the stored pass price', async () => {
  await renderApp({ scenario: 'single' });
  expect(screen.getByTestId('home-break-even-status')).toHaveTextContent('€500 to go');
});

test('a failed read shows an error whose retry opens the data', async () => {
  const { services } = await createTestStore({ scenario: 'single' });
  const { getAllKeys } = services.storage;
  // The first call belongs to the store that renderApp opens for seeding.
  services.storage.getAllKeys = jest
    .fn(getAllKeys)
    .mockImplementationOnce(getAllKeys)
    .mockRejectedValueOnce(new Error('I/O error'));
  await renderApp({ services: { ...services, crashReporter: { reportError: jest.fn() } } });

  expect(screen.getByText('Your data could not be read')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('€500 to go')).toBeOnTheScreen();
});

test('an unreadable page is reported on Home while the rest opens', async () => {
  const values = new Map();
  const { services } = await createTestStore({
    scenario: 'single',
    visitCount: 40,
    services: { storage: createFakeStorage(values) },
  });
  values.set('gipfelplus/page/1/1', '[{"record":');
  await renderApp({ services });

  expect(screen.getByText(/1 block of your stored data is damaged/)).toBeOnTheScreen();
  expect(screen.getByText('Pass €500')).toBeOnTheScreen();
});
