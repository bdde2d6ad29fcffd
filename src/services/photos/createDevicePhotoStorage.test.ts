import { createDevicePhotoStorage } from './createDevicePhotoStorage';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: (string | Entry)[]) {
      this.uri = segments
        .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
        .join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
  }
  class File extends Entry {
    bytes = async () => mockFiles.get(this.uri);
    write = (bytes: Uint8Array) => mockFiles.set(this.uri, bytes);
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    async move(target: File, { overwrite = false } = {}) {
      const bytes = await this.bytes();
      if (target.exists && !overwrite) throw new Error(`${target.uri} exists`);
      if (!mockFiles.has(target.uri.replace(/\/[^/]+$/, '')))
        throw new Error(`${target.uri} has no parent directory`);
      target.write(bytes!);
      this.delete();
    }
  }
  class Directory extends Entry {
    create({ idempotent = false } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
      mockFiles.set(this.uri, new Uint8Array());
    }
    list = () =>
      [...mockFiles.keys()]
        .filter((uri) => uri.startsWith(`${this.uri}/`))
        .map((uri) => new File(uri));
  }
  return { File, Directory, Paths: { cache: 'file:///cache' } };
});

const { Paths } = jest.requireMock('expo-file-system');
const JPEG_BYTES = new Uint8Array([1, 2, 3]);
const storage = createDevicePhotoStorage();

beforeEach(() => {
  mockFiles.clear();
  Paths.document = 'file:///container-1';
});

test('writes, replaces, lists and removes a photo in the document directory', async () => {
  await storage.writePhoto('a', new Uint8Array([9]));
  await storage.writePhoto('a', JPEG_BYTES);
  expect([...mockFiles.keys()]).toEqual([
    'file:///container-1/photos',
    'file:///container-1/photos/a.jpg',
  ]);
  expect(await storage.readPhoto('a')).toEqual(JPEG_BYTES);
  expect(await storage.listPhotoIds()).toEqual(['a']);
  await storage.removePhoto('a');
  expect(await storage.listPhotoIds()).toEqual([]);
});

test('an absent photo is null, and removing it succeeds', async () => {
  await storage.removePhoto('a');
  expect(await storage.getPhotoUri('a')).toBeNull();
  expect(await storage.readPhoto('a')).toBeNull();
  expect(await storage.listPhotoIds()).toEqual([]);
});

test('fault case 17: a photo resolves by id after the document directory has moved', async () => {
  await storage.writePhoto('a', JPEG_BYTES);
  const entries = [...mockFiles];
  mockFiles.clear();
  for (const [uri, bytes] of entries)
    mockFiles.set(uri.replace('container-1', 'container-2'), bytes);
  Paths.document = 'file:///container-2';

  expect(await createDevicePhotoStorage().getPhotoUri('a')).toBe(
    'file:///container-2/photos/a.jpg',
  );
});
