import { pinClock } from '../../../test/helpers/clock';
import {
  createSyncedDevice,
  createTestDevice,
  type TestDevice,
} from '../../../test/helpers/sync/createTestDevice';
import { createMemoryAccount } from '../../../test/helpers/sync/memoryAccount';
import { createFailingCaller, createSlowCaller } from '../../../test/helpers/sync/networkFaults';
import type { CallableRequest, CallServer } from '../../domain/server/protocol';

const MAX_RUN_COUNT = 10;

/** One device has pushed 600 records, and a new one has signed in. */
async function prepareFirstDownload() {
  const account = createMemoryAccount();
  const sourceDevice = await createSyncedDevice(account, { scenario: 'single', visitCount: 597 });
  const newDevice = await createTestDevice();
  await newDevice.signIn(account);
  return { account, sourceDevice, newDevice };
}

async function countFailedRuns(device: TestDevice, callServer: CallServer) {
  let failedRunCount = 0;
  while (failedRunCount < MAX_RUN_COUNT && !(await device.runSync(callServer))) failedRunCount += 1;
  return failedRunCount;
}

beforeEach(() => pinClock());

describe.each([
  { msPerRecord: 50, expectedTimeoutCount: 1 },
  { msPerRecord: 400, expectedTimeoutCount: 2 },
  { msPerRecord: 4_000, expectedTimeoutCount: 4 },
])('at $msPerRecord ms per record', ({ msPerRecord, expectedTimeoutCount }) => {
  test(`a first download completes after ${expectedTimeoutCount} timeouts`, async () => {
    const { account, sourceDevice, newDevice } = await prepareFirstDownload();
    const callServer = createSlowCaller(account.callServer, msPerRecord);
    expect(await countFailedRuns(newDevice, callServer)).toBe(expectedTimeoutCount);
    expect(newDevice.getRecords()).toEqual(sourceDevice.getRecords());
  });

  test('a first upload completes', async () => {
    const account = createMemoryAccount();
    const device = await createTestDevice({ scenario: 'single', visitCount: 597 });
    await device.signIn(account);
    const callServer = createSlowCaller(account.callServer, msPerRecord);
    expect(await countFailedRuns(device, callServer)).toBeLessThanOrEqual(4);
    expect((await createSyncedDevice(account)).getRecords()).toEqual(device.getRecords());
  });
});

test('fast responses double pageSize from 1 up to 500', async () => {
  const { account, newDevice } = await prepareFirstDownload();
  await countFailedRuns(newDevice, createFailingCaller('timeout'));
  const pageSizes: (number | undefined)[] = [];
  await newDevice.runSync((name, request) => {
    pageSizes.push((request as CallableRequest<'syncPull'>).pageSize);
    return account.callServer(name, request);
  });
  expect(pageSizes).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 500]);
});

test('at a constant latency of 3 s, pageSize grows from 1 and 600 records take 11 requests', async () => {
  const { account, newDevice } = await prepareFirstDownload();
  await countFailedRuns(newDevice, createFailingCaller('timeout'));
  let requestCount = 0;
  await newDevice.runSync((name, request) => {
    requestCount += 1;
    jest.setSystemTime(Date.now() + 3_000);
    return account.callServer(name, request);
  });
  expect(requestCount).toBe(11);
});

test('a failure other than a timeout keeps pageSize', async () => {
  const { newDevice } = await prepareFirstDownload();
  await newDevice.runSync(createFailingCaller('timeout'));
  await newDevice.runSync(createFailingCaller('unreachable'));
  expect(newDevice.getState().sync.pageSize).toBe(100);
});

test('a run that advances the cursor before it fails restarts the backoff', async () => {
  const { account, newDevice } = await prepareFirstDownload();
  await countFailedRuns(newDevice, createFailingCaller('timeout'));
  const callServer = (jest.fn(createFailingCaller('timeout')) as jest.Mock).mockImplementationOnce(
    account.callServer,
  );
  await newDevice.runSync(callServer);
  expect(newDevice.getState().sync.tasks.records.failureCount).toBe(1);
});
