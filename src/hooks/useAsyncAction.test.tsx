import { act, renderHook } from '@testing-library/react-native';

import { useAsyncAction } from './useAsyncAction';

const mockHandleError = jest.fn();
jest.mock('./useErrorHandler', () => ({ useErrorHandler: () => mockHandleError }));

const error = new Error('simulated failure');

function throwError(): never {
  throw error;
}

test.each([
  ['rejects', () => Promise.reject(error)],
  ['throws before it returns a promise', throwError],
])('an action that %s reports the error and can run again', async (_description, action) => {
  mockHandleError.mockClear();
  const { result } = renderHook(() => useAsyncAction(action));
  const [runAction] = result.current;
  await act(async () => runAction());
  await act(async () => runAction());

  const [, isRunning] = result.current;
  expect(isRunning).toBe(false);
  expect(mockHandleError.mock.calls).toEqual([[error], [error]]);
});
