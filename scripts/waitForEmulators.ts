import pRetry from 'p-retry';

import {
  EMULATOR_PROJECT_ID,
  FUNCTIONS_PORT,
  LOOPBACK_HOST,
} from '../dev/emulators/emulatorConfig';
import { FUNCTIONS_REGION } from '../src/domain/server/region';

const CALLABLE_URL = `http://${LOOPBACK_HOST}:${FUNCTIONS_PORT}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/forecast`;

/** The emulator also listens when no function loaded, so readiness requires a callable's response. */
async function assertCallableResponds(): Promise<void> {
  const { status } = await fetch(CALLABLE_URL, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  if (status !== 400)
    throw new Error(
      `expected status 400 for an empty request to ${CALLABLE_URL}, received ${status}`,
    );
}

void pRetry(assertCallableResponds, { retries: 360, factor: 1, minTimeout: 500 });
