import { File, Paths } from 'expo-file-system';

import { MAX_PHOTO_BYTES } from '../../domain/inputLimits';
import { createDevicePhotoPicker } from './createDevicePhotoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const imagePicker = jest.requireMock('expo-image-picker');
const { manipulate } = jest.requireMock('expo-image-manipulator').ImageManipulator;
const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/IMG_1.heic' }] };
const EXPECTED_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const EXPECTED_RESULT = { status: 'picked', jpegBytes: new Uint8Array([7, 7, 7]) };
const picker = createDevicePhotoPicker();

const createSaveResult = (byteCount: number) => ({
  base64: Buffer.alloc(byteCount, 7).toString('base64'),
});

function mockImage(width = 800, height = 600) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue(createSaveResult(3)),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  manipulate.mockReturnValue(context);
  return { image, context };
}

beforeEach(() => {
  jest.clearAllMocks();
  imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
  imagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
});

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [800, 600, []],
])(
  're-encodes a library image of %i × %i with resize calls %j',
  async (width, height, expected) => {
    const { image, context } = mockImage(width, height);
    expect(await picker.pickPhoto('library')).toEqual(EXPECTED_RESULT);
    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(EXPECTED_OPTIONS);
    expect(manipulate).toHaveBeenCalledWith('file:///cache/IMG_1.heic');
    expect(context.resize.mock.calls).toEqual(expected);
    expect(image.saveAsync.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.8, base64: true }]]);
  },
);

test('lowers the quality until the JPEG fits MAX_PHOTO_BYTES', async () => {
  const { image } = mockImage();
  image.saveAsync.mockResolvedValueOnce(createSaveResult(MAX_PHOTO_BYTES + 1));
  expect(await picker.pickPhoto('library')).toEqual(EXPECTED_RESULT);
  expect(image.saveAsync.mock.calls.map(([{ compress }]) => compress)).toEqual([0.8, 0.65]);
});

test('rejects and releases the native objects when no quality fits', async () => {
  const { image, context } = mockImage();
  image.saveAsync.mockResolvedValue(createSaveResult(MAX_PHOTO_BYTES + 1));
  await expect(picker.pickPhoto('library')).rejects.toThrow('lowest quality');
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test('deletes the cached original and the re-encoded files', async () => {
  mockImage();
  new File(Paths.cache, 'ImagePicker/original.heic').create({ intermediates: true });
  new File(Paths.cache, 'ImageManipulator/resized.jpg').create({ intermediates: true });
  await picker.pickPhoto('library');
  expect(Paths.cache.list()).toEqual([]);
});

test('opens the camera only with its permission', async () => {
  mockImage();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await picker.pickPhoto('camera')).toEqual({ status: 'denied' });
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await picker.pickPhoto('camera')).toEqual(EXPECTED_RESULT);
  expect(imagePicker.launchCameraAsync.mock.calls).toEqual([[EXPECTED_OPTIONS]]);
});

test('reports a cancelled pick', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

test('getPendingPhoto maps a result, its absence and an error', async () => {
  mockImage();
  imagePicker.getPendingResultAsync
    .mockResolvedValueOnce(PICKED_RESULT)
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ code: 'ERR_READ', message: 'unreadable' });
  expect(await picker.getPendingPhoto()).toEqual(EXPECTED_RESULT);
  expect(await picker.getPendingPhoto()).toEqual({ status: 'cancelled' });
  await expect(picker.getPendingPhoto()).rejects.toThrow('ERR_READ');
});
