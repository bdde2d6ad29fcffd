import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './FileSharing';

export function createDeviceFileSharing(): FileSharing {
  return {
    async shareFile({ fileName, mimeType, writeContent }) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      const handle = file.open();
      try {
        await writeContent((chunk) => handle.writeBytes(chunk));
      } finally {
        handle.close();
      }
      await shareAsync(file.uri, { mimeType });
    },
  };
}
