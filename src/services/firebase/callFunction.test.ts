import { httpsCallable } from 'firebase/functions';

import { callFunction } from './callFunction';
import type { FirebaseConnection } from './FirebaseConnection';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

function callWithResponse(response: Promise<unknown>) {
  (httpsCallable as jest.Mock).mockReturnValue(() => response);
  return callFunction({} as FirebaseConnection, 'getEntitlement', {});
}

afterEach(() => jest.useRealTimers());

test.each([
  [{ code: 'functions/internal' }, 'unreachable'],
  [{ code: 'functions/unauthenticated' }, 'unauthenticated'],
  [{ code: 'functions/internal', details: { reason: 'serverError' } }, 'serverError'],
])('SDK error %j has reason %s', async (error, reason) => {
  await expect(callWithResponse(Promise.reject(error))).rejects.toMatchObject({
    name: 'CallableError',
    reason,
  });
});

test('a call without a response rejects after 10 s', async () => {
  jest.useFakeTimers();
  const handleError = jest.fn();
  callWithResponse(new Promise(() => undefined)).catch(handleError);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});
