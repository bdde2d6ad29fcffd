import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import { deleteCacheDirectory } from './cacheDirectories';
import type { FilePicker } from './FilePicker';

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile() {
      deleteCacheDirectory('DocumentPicker');
      // Android providers label CSV inconsistently, so a MIME filter would disable valid files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        sizeBytes: file.size,
        async readBytes(offset, length) {
          const handle = file.open(FileMode.ReadOnly);
          try {
            handle.offset = offset;
            return handle.readBytes(length);
          } finally {
            handle.close();
          }
        },
      };
    },
  };
}
