export interface OutgoingFile {
  fileName: string;
  mimeType: string;
  /** Produces the content in chunks, so a large file is never held in memory at once. */
  writeContent: (writeChunk: (chunk: Uint8Array<ArrayBuffer>) => void) => Promise<void> | void;
}

export interface FileSharing {
  /** Resolves when the share sheet closes, which does not imply that the user shared the file. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Deletes the cached copies of shared and picked files. Absent where no copies are made. */
  deleteCachedFiles?(): void;
}
