import { shareAsync } from 'expo-sharing';

import {
  CACHE_DIRECTORY_NAMES,
  createOutgoingFile,
  deleteCacheDirectory,
} from './cacheDirectories';
import type { FileSharing } from './FileSharing';

export function createDeviceFileSharing(): FileSharing {
  return {
    async shareFile({ fileName, mimeType, writeContent }) {
      const file = createOutgoingFile(fileName);
      const handle = file.open();
      try {
        await writeContent((chunk) => handle.writeBytes(chunk));
      } finally {
        handle.close();
      }
      await shareAsync(file.uri, { mimeType });
    },
    deleteCachedFiles: () => CACHE_DIRECTORY_NAMES.forEach(deleteCacheDirectory),
  };
}
