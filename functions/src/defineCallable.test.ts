import type { CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { CallableError } from '../../src/domain/server/CallableError';
import { defineCallable } from './defineCallable';

jest.mock('firebase-functions/logger');

function runFailingCallable(error: Error) {
  const callable = defineCallable('getEntitlement', () => Promise.reject(error));
  return callable.run({ data: {} } as CallableRequest);
}

test('a refusal is logged with its reason and without its message', async () => {
  await expect(
    runFailingCallable(new CallableError('photoNotFound', 'Anna')),
  ).rejects.toMatchObject({
    code: 'not-found',
    details: { reason: 'photoNotFound' },
  });
  expect(jest.mocked(logger.info).mock.calls).toEqual([
    ['Request refused', { callable: 'getEntitlement', reason: 'photoNotFound' }],
  ]);
});

test('the message of an unexpected error reaches neither the log nor the client', async () => {
  await expect(runFailingCallable(new Error('users/Anna\nAnna'))).rejects.toMatchObject({
    message: 'getEntitlement failed',
    details: { reason: 'serverError' },
  });
  expect(logger.error).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(jest.mocked(logger.error).mock.calls)).not.toContain('Anna');
});
