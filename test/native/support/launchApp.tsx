import './nativeModules';
import './removeNonHermesGlobals';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';

import { createApp } from '../../../src/App';
import { createDeviceServices } from '../../../src/services/createDeviceServices';
import { flushFrames } from '../../helpers/renderApp';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** Jest evaluates `index.ts` only once, so each later launch repeats its call for a new store. */
function createRootComponent() {
  const findRegistration = () => registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  if (findRegistration()) return createApp(createDeviceServices());
  jest.requireActual('../../../index');
  const [, getComponent] = findRegistration()!;
  return getComponent();
}

/** Starts the production app at the deep link `path`. */
export async function launchApp(path = '') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`gipfelplus://${path}`);
  const RootComponent = createRootComponent();
  render(<RootComponent />);
  await flushFrames();
  await screen.findAllByRole('button');
}

export async function pressControl(testId: string) {
  fireEvent.press(await screen.findByTestId(testId));
  await flushFrames();
}
