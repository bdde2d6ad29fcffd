import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createDeviceImageExporter } from './createDeviceImageExporter';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const request = { view: {} as View, widthPixels: 1080, heightPixels: 1920, fileName: 'card.png' };

const imageFile = new File(Paths.cache, 'Outgoing/card.png');

function setPermission(granted: boolean) {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  jest.mocked(captureRef).mockResolvedValue('cG5n');
});

test('saveImage requests write-only access and adds a PNG of 1080×1920 pixels without an album', async () => {
  setPermission(true);
  await expect(createDeviceImageExporter().saveImage(request)).resolves.toBe('saved');
  const expectedSize =
    Platform.OS === 'ios' ? { width: 360, height: 640 } : { width: 1080, height: 1920 };
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(captureRef).toHaveBeenCalledWith(request.view, {
    format: 'png',
    result: 'base64',
    ...expectedSize,
  });
  expect(await imageFile.text()).toBe('png');
  expect(Asset.create).toHaveBeenCalledWith(imageFile.uri);
});

test('saveImage captures nothing when the permission is denied', async () => {
  setPermission(false);
  await expect(createDeviceImageExporter().saveImage(request)).resolves.toBe('denied');
  expect(captureRef).not.toHaveBeenCalled();
});

test('shareImage passes a file URI to the share sheet without requesting a permission', async () => {
  await createDeviceImageExporter().shareImage(request);
  expect(shareAsync).toHaveBeenCalledWith(imageFile.uri, { mimeType: 'image/png' });
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});
