import type { PhotoPicker } from './PhotoPicker';

export function createDevicePhotoPicker(): PhotoPicker {
  return {};
}
