import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { flushFrames, renderApp } from '../../../test/helpers/renderApp';

test('without a Mapbox token the map screen shows the list', async () => {
  await renderApp({ scenario: 'single', path: 'map', services: { MapView: null } });
  expect(screen.getByText(/The map is not available/)).toBeOnTheScreen();
  expect(screen.getByTestId('destination-search')).toBeOnTheScreen();
});

test('pins at one position open a choice, then the sheet with route and website', async () => {
  const MapView = jest.fn(() => null);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderApp({ scenario: 'demo', path: 'map', services: { MapView } });
  const [{ pins, onPressPins }] = MapView.mock.lastCall;
  expect(pins).toHaveLength(74);
  expect(pins.find(({ id }) => id === 'axamer-lizum').isVisited).toBe(true);
  expect(pins.find(({ id }) => id === 'hofkirche').isVisited).toBe(false);

  act(() => onPressPins(['hofkirche', 'volkskunstmuseum']));
  expect(screen.getByText('2 destinations here')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Hofkirche'));
  await flushFrames();
  fireEvent.press(screen.getByText('Route'));
  fireEvent.press(screen.getByText('Website'));
  expect(openUrl.mock.calls.flat()).toEqual([
    expect.stringContaining('47.26830,11.39585'),
    expect.stringMatching(/^https:\/\//),
  ]);
});
