import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApp } from '../../src/App';
import { createTestStore, type TestStoreOptions } from './createTestStore';

/** Lets pending writes and the work deferred past a screen's first frame finish inside `act`. */
export async function flushFrames(frameCount = 6) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    await act(() => new Promise<void>((resolve) => setTimeout(resolve, 16)));
  }
}

/** Renders the whole app on fakes, opened at the deep link `path`. */
export async function renderApp({
  path = '',
  ...options
}: TestStoreOptions & { path?: string } = {}) {
  const { services } = await createTestStore(options);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`gipfelplus://${path}`);
  const App = createApp(services);
  render(<App />);
  await flushFrames();
  await screen.findAllByRole('button');
  return { services };
}
