import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { readImportFile } from '../../domain/transfer/readImportFile';
import { createDeviceFilePicker } from './createDeviceFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));

function mockPickedFile(bytes: Uint8Array) {
  const handle = {
    offset: 0,
    readBytes: jest.fn((length: number): Uint8Array =>
      bytes.slice(handle.offset, handle.offset + length),
    ),
    close: jest.fn(),
  };
  const open = jest.fn(() => handle);
  jest.mocked(File).mockImplementation(() => ({ size: bytes.length, open }) as unknown as File);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/copy.csv', name: 'Winter.csv', lastModified: 0 }],
  });
  return { handle, open };
}

test('pickFile accepts any type and reads ranges of the cached copy', async () => {
  const { handle, open } = mockPickedFile(new Uint8Array([1, 2, 3, 4]));
  const file = await createDeviceFilePicker().pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect(File).toHaveBeenLastCalledWith('file:///cache/copy.csv');
  expect(file).toMatchObject({ name: 'Winter.csv', sizeBytes: 4 });
  expect(await file?.readBytes(1, 2)).toEqual(new Uint8Array([2, 3]));
  expect(open).toHaveBeenCalledWith('r');
  expect(handle.close).toHaveBeenCalledTimes(1);
});

test('pickFile resolves with null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createDeviceFilePicker().pickFile()).toBeNull();
});

test('fault case 3: a picked Windows-1252 file decodes although TextDecoder is UTF-8-only', async () => {
  expect(() => new TextDecoder('windows-1252')).toThrow();
  mockPickedFile(
    new Uint8Array(
      Buffer.from('Datum;Ziel;Person;Betrag\n05.12.2026;H\xf6henbad;Anna;6,50 \x80', 'latin1'),
    ),
  );
  expect(await readImportFile((await createDeviceFilePicker().pickFile())!)).toMatchObject({
    table: { rows: [{ cells: ['05.12.2026', 'Höhenbad', 'Anna', '6,50 €'] }] },
  });
});
