import type { FilePicker } from '../../src/services/files/FilePicker';

export function createFakeFilePicker(): FilePicker {
  return {};
}
