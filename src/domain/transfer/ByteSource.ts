/** Random access to a file, so that its size can be checked and its parts read one at a time. */
export interface ByteSource {
  sizeBytes: number;
  /** `length` must be positive, and `offset + length` at most `sizeBytes`. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
}
