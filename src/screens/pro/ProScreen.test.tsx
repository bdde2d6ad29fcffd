import { fireEvent, screen } from '@testing-library/react-native';
import { httpsCallable } from 'firebase/functions';

import { flushFrames, renderApp } from '../../../test/helpers/renderApp';
import { createDeviceBillingService } from '../../services/billing/createDeviceBillingService';
import type { FirebaseConnection } from '../../services/firebase/FirebaseConnection';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

async function pressRestore() {
  fireEvent.press(screen.getByTestId('pro-restore'));
  await flushFrames();
}

test('with the production billing adapter, only the entitlement of an account unlocks Pro', async () => {
  const auth = { authStateReady: async () => undefined, currentUser: null };
  const getEntitlement = jest.fn();
  (httpsCallable as jest.Mock).mockReturnValue(getEntitlement);
  const billing = createDeviceBillingService(() => ({ auth }) as FirebaseConnection);
  await renderApp({ path: 'pro', scenario: 'single', services: { billing } });
  expect(await screen.findByTestId('pro-notice')).toHaveTextContent(/Pro cannot be bought/);
  expect(screen.queryByTestId('pro-buy')).toBeNull();

  await pressRestore();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(getEntitlement).not.toHaveBeenCalled();

  auth.currentUser = { uid: 'anna' };
  getEntitlement.mockRejectedValueOnce({ code: 'functions/internal' });
  await pressRestore();
  expect(screen.getByTestId('pro-notice')).toHaveTextContent(/could not be checked/);

  getEntitlement.mockResolvedValueOnce({ data: { proUnlocked: false } });
  await pressRestore();
  expect(screen.getByTestId('pro-notice')).toHaveTextContent(/No purchase of Pro was found/);

  getEntitlement.mockResolvedValueOnce({ data: { proUnlocked: true } });
  await pressRestore();
  expect(screen.getByTestId('toast')).toHaveTextContent(/Pro is unlocked/);
});
