import type { FilePicker, PickedFile } from '../../src/services/files/FilePicker';

export function createFakeFile(content: Uint8Array | string, name = 'file'): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

/** Without `file`, the picker behaves as if the user cancelled. */
export function createFakeFilePicker(file: PickedFile | null = null): FilePicker {
  return { pickFile: async () => file };
}
