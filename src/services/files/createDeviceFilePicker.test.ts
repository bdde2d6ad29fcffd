import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { readImportFile } from '../../domain/transfer/readImportFile';
import { createDeviceFilePicker } from './createDeviceFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const cachedCopy = new File(Paths.cache, 'DocumentPicker/copy.csv');

function mockPickedFile(bytes: Uint8Array) {
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    cachedCopy.create({ intermediates: true });
    cachedCopy.write(bytes);
    return {
      canceled: false,
      assets: [{ uri: cachedCopy.uri, name: 'Winter.csv', lastModified: 0 }],
    };
  });
}

test('pickFile accepts any type and reads ranges of the cached copy', async () => {
  mockPickedFile(new Uint8Array([1, 2, 3, 4]));
  const open = jest.spyOn(File.prototype, 'open');
  const file = await createDeviceFilePicker().pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect(file).toMatchObject({ name: 'Winter.csv', sizeBytes: 4 });
  expect(await file?.readBytes(1, 2)).toEqual(new Uint8Array([2, 3]));
  expect(open.mock.calls).toEqual([['r']]);
  expect(() => open.mock.results[0]!.value.readBytes(1)).toThrow('closed');
});

test('pickFile deletes the previous copy, and resolves with null when the user cancels', async () => {
  cachedCopy.create({ intermediates: true, overwrite: true });
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createDeviceFilePicker().pickFile()).toBeNull();
  expect(cachedCopy.exists).toBe(false);
});

test("fault case 3: a picked Windows-1252 file decodes although Expo's TextDecoder is UTF-8-only", async () => {
  expect(() => new TextDecoder('windows-1252')).toThrow();
  jest.requireActual('../polyfills');
  mockPickedFile(
    new Uint8Array(
      Buffer.from('Datum;Ziel;Person;Betrag\n05.12.2026;H\xf6henbad;Anna;6,50 \x80', 'latin1'),
    ),
  );
  expect(await readImportFile((await createDeviceFilePicker().pickFile())!)).toMatchObject({
    table: { rows: [{ cells: ['05.12.2026', 'Höhenbad', 'Anna', '6,50 €'] }] },
  });
});
