import type { FilePicker } from '../../../src/services/files/FilePicker';

export function createBrowserFilePicker(): FilePicker {
  return {};
}
