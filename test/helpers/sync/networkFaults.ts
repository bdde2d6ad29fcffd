import { CallableError, type CallableErrorReason } from '../../../src/domain/server/CallableError';
import type { CallServer, SyncResponse } from '../../../src/domain/server/protocol';
import type { TestDevice } from './createTestDevice';

const TIMEOUT_MS = 10_000;

export function createFailingCaller(reason: CallableErrorReason) {
  return () => Promise.reject(new CallableError(reason, `simulated failure with reason ${reason}`));
}

/**
 * Advances the pinned clock by `msPerRecord` for each record sent or received, and times out after
 * 10 s. The server executes the request either way.
 */
export function createSlowCaller(callServer: CallServer, msPerRecord: number): CallServer {
  const countRecords = (message: unknown) =>
    (message as Partial<SyncResponse>).records?.length ?? 0;
  return async (name, request) => {
    const response = await callServer(name, request);
    const durationMs = (countRecords(request) + countRecords(response)) * msPerRecord;
    jest.setSystemTime(Date.now() + Math.min(durationMs, TIMEOUT_MS));
    return durationMs < TIMEOUT_MS ? response : createFailingCaller('timeout')();
  };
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
