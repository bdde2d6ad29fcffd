import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { createSyncedDevice } from '../../../test/helpers/sync/createTestDevice';
import { createMemoryAccount } from '../../../test/helpers/sync/memoryAccount';
import { createFailingCaller } from '../../../test/helpers/sync/networkFaults';
import { selectUser } from '../../store/account/accountState';
import { useSyncScheduler } from './useSyncScheduler';

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Resolves after the sync on mount. The device reports offline although the server is reachable. */
async function renderScheduler() {
  const account = createMemoryAccount();
  const device = await createSyncedDevice(account, { scenario: 'single' });
  const otherDevice = await createSyncedDevice(account);
  const callServer = jest.fn(account.callServer) as jest.Mock;
  const session = { sessionId: selectUser(device.getState())!.sessionId, callServer };
  const queryClient = new QueryClient();
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
  onlineManager.setOnline(false);
  renderHook(() => useSyncScheduler(session), {
    wrapper: ({ children }) => (
      <Provider store={device.store}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </Provider>
    ),
  });
  await advanceTime(0);
  expect(callServer).toHaveBeenCalledTimes(1);
  callServer.mockClear();
  return { device, otherDevice, callServer };
}

function emitForegroundEvent() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
}

test.each<[string, () => unknown]>([
  ['returning to the foreground', emitForegroundEvent],
  ['a reconnect', () => onlineManager.setOnline(true)],
  ['one minute in the open app', () => jest.advanceTimersByTimeAsync(60_000)],
])("%s pulls another device's visit", async (_name, triggerSync) => {
  const { device, otherDevice, callServer } = await renderScheduler();
  const visit = await otherDevice.saveVisit();
  await otherDevice.runSync();
  await act(async () => triggerSync());
  await advanceTime(0);
  expect(device.listVisits()).toMatchObject([{ id: visit.id }]);
  expect(callServer).toHaveBeenCalledTimes(1);
});

test('a change is pushed and retried with backoff while the device reports offline', async () => {
  const { device, callServer } = await renderScheduler();
  callServer
    .mockImplementationOnce(createFailingCaller('unreachable'))
    .mockImplementationOnce(createFailingCaller('unreachable'));
  await act(() => device.saveVisit());
  for (const [callCount, delayMs] of [1_500, 2_000, 4_000].entries()) {
    await advanceTime(delayMs - 1);
    expect(callServer).toHaveBeenCalledTimes(callCount);
    await advanceTime(1);
  }
  expect(device.getState().records.pendingCount).toBe(0);
});
