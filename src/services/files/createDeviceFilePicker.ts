import type { FilePicker } from './FilePicker';

export function createDeviceFilePicker(): FilePicker {
  return {};
}
