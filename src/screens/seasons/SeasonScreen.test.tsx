import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushFrames, renderApp } from '../../../test/helpers/renderApp';
import { SeasonScreen } from './SeasonScreen';

test('a double tap on an archived season opens it once', async () => {
  await renderApp({ scenario: 'demo', path: 'season' });
  const row = screen.getByTestId('season-row');
  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await flushFrames();
  expect(screen.UNSAFE_getAllByType(SeasonScreen).length).toBe(2);
});
