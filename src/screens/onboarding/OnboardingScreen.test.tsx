import { fireEvent, screen } from '@testing-library/react-native';

import { flushFrames, renderApp } from '../../../test/helpers/renderApp';

async function pressControl(testId: string) {
  fireEvent.press(screen.getByTestId(testId));
  await flushFrames();
}

test('a failed write keeps the onboarding form, and a second attempt opens Home', async () => {
  const { services } = await renderApp();
  await pressControl('onboarding-start');
  await pressControl('onboarding-appearance-continue');
  fireEvent.changeText(screen.getByTestId('profile-name'), 'Anna');
  await pressControl('tariff-adult-regular');
  await pressControl('onboarding-profile-continue');

  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
  await pressControl('onboarding-finish');
  expect(screen.getByText(/could not write to its storage/)).toBeOnTheScreen();

  await pressControl('onboarding-finish');
  expect(screen.getByTestId('home-break-even-status')).toHaveTextContent('€908 to go');
});
