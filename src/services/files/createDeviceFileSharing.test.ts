import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileSharing } from './createDeviceFileSharing';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache/' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { fileName: 'backup.zip', mimeType: 'application/zip' };

/** Returns the native calls in order. */
function recordCalls() {
  const calls: unknown[][] = [];
  const createRecorder =
    (name: string) =>
    (...args: unknown[]) =>
      void calls.push([name, ...args]);
  jest.mocked(File).mockImplementation(
    (...segments) =>
      ({
        uri: segments.join(''),
        create: createRecorder('create'),
        open: () => ({ writeBytes: createRecorder('writeBytes'), close: createRecorder('close') }),
      }) as unknown as File,
  );
  jest
    .mocked(shareAsync)
    .mockImplementation(async (...args) => createRecorder('shareAsync')(...args));
  return calls;
}

test('shareFile writes each chunk to the cache, closes the file and then shares it', async () => {
  const calls = recordCalls();
  const chunks = [new Uint8Array([1]), new Uint8Array([2])];
  await createDeviceFileSharing().shareFile({
    ...FILE,
    writeContent: (writeChunk) => chunks.forEach(writeChunk),
  });
  expect(calls).toEqual([
    ['create', { overwrite: true }],
    ['writeBytes', chunks[0]],
    ['writeBytes', chunks[1]],
    ['close'],
    ['shareAsync', 'file:///cache/backup.zip', { mimeType: 'application/zip' }],
  ]);
});

test('shareFile closes the file and shares nothing when writeContent rejects', async () => {
  const calls = recordCalls();
  const writeContent = () => Promise.reject(new Error('disk full'));
  await expect(createDeviceFileSharing().shareFile({ ...FILE, writeContent })).rejects.toThrow(
    'disk full',
  );
  expect(calls).toEqual([['create', { overwrite: true }], ['close']]);
});
