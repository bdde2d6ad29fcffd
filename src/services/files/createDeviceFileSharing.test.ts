import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileSharing } from './createDeviceFileSharing';
import type { OutgoingFile } from './FileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP: OutgoingFile = {
  fileName: 'backup.zip',
  mimeType: 'application/zip',
  writeContent: (writeChunk) => [new Uint8Array([1]), new Uint8Array([2])].forEach(writeChunk),
};
const fileSharing = createDeviceFileSharing();
const backupFile = new File(Paths.cache, 'Outgoing/backup.zip');
const open = jest.spyOn(File.prototype, 'open');

function expectClosedHandle() {
  expect(() => open.mock.results[0]!.value.readBytes(1)).toThrow('closed');
}

beforeEach(() => jest.clearAllMocks());

test('shareFile writes each chunk to the cache, closes the file and then shares it', async () => {
  jest.mocked(shareAsync).mockImplementationOnce(async () => expectClosedHandle());
  await fileSharing.shareFile(BACKUP);
  expect(shareAsync).toHaveBeenCalledWith(backupFile.uri, { mimeType: 'application/zip' });
  expect(await backupFile.bytes()).toEqual(new Uint8Array([1, 2]));
});

test('shareFile closes the file and shares nothing when writeContent rejects', async () => {
  const writeContent = () => Promise.reject(new Error('disk full'));
  await expect(fileSharing.shareFile({ ...BACKUP, writeContent })).rejects.toThrow('disk full');
  expectClosedHandle();
  expect(shareAsync).not.toHaveBeenCalled();
});

test('shareFile deletes the previously shared file', async () => {
  await fileSharing.shareFile(BACKUP);
  await fileSharing.shareFile({ ...BACKUP, fileName: 'second.zip' });
  expect(backupFile.parentDirectory.list().map(({ name }) => name)).toEqual(['second.zip']);
});

test('deleteCachedFiles deletes shared and picked files and keeps unrelated caches', async () => {
  await fileSharing.shareFile(BACKUP);
  for (const name of ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'http-cache'])
    new File(Paths.cache, name, 'file').create({ intermediates: true });
  fileSharing.deleteCachedFiles?.();
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['http-cache']);
});
