import type { FileSharing } from '../../../src/services/files/FileSharing';
import { downloadFile } from './downloadFile';

export function createBrowserFileSharing(): FileSharing {
  return {
    async shareFile({ fileName, mimeType, writeContent }) {
      // One Blob per chunk moves the bytes out of the JavaScript heap.
      const parts: Blob[] = [];
      await writeContent((chunk) => parts.push(new Blob([chunk])));
      downloadFile(fileName, URL.createObjectURL(new Blob(parts, { type: mimeType })));
    },
  };
}
