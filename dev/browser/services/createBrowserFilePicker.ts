import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../../../src/services/files/FilePicker';

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        sizeBytes: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      };
    },
  };
}
