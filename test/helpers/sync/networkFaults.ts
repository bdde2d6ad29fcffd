import { CallableError, type CallableErrorReason } from '../../../src/domain/server/CallableError';
import type { CallServer } from '../../../src/domain/server/protocol';
import type { TestDevice } from './createTestDevice';

export function createFailingCaller(reason: CallableErrorReason) {
  return () => Promise.reject(new CallableError(reason, `simulated failure with reason ${reason}`));
}

/**
 * Starts a sync and resolves once the server has answered its first request. The returned function
 * delivers that response and resolves with the result of the sync.
 */
export function startDelayedSync(device: TestDevice, callServer: CallServer) {
  return new Promise<() => Promise<boolean>>((onAnswered) => {
    let isDelivered = false;
    const result = device.runSync(async (name, request) => {
      const response = await callServer(name, request);
      if (isDelivered) return response;
      await new Promise<void>((deliverResponse) =>
        onAnswered(() => {
          isDelivered = true;
          deliverResponse();
          return result;
        }),
      );
      return response;
    });
  });
}
