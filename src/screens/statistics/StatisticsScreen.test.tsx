import { fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { flushFrames, renderApp } from '../../../test/helpers/renderApp';

/** The mount animation of gifted-charts lasts 500 ms. */
const ANIMATION_FRAME_COUNT = 35;

async function listChartPaths(): Promise<string[]> {
  await flushFrames(ANIMATION_FRAME_COUNT);
  const chart = await screen.findByTestId('statistics-cumulative-chart');
  return chart.findAllByType(Path).map((path: { props: { d: string } }) => path.props.d);
}

test('the cumulative chart passes only finite coordinates to the native view, also after a change', async () => {
  await renderApp({ scenario: 'demo', path: 'statistics' });
  const householdPaths = await listChartPaths();
  fireEvent.press(screen.getByRole('radio', { name: 'Clara' }));
  const profilePaths = await listChartPaths();

  expect(profilePaths).not.toEqual(householdPaths);
  expect([...householdPaths, ...profilePaths].join()).not.toMatch(/NaN|Infinity|undefined/);
});
