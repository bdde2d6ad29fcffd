import { crc32 } from '@exodus/bytes/crc.js';
import { Inflate } from 'fflate';

import type { ByteSource } from './ByteSource';
import { ImportError } from './ImportError';

// Entries are located through the central directory. fflate's `unzipSync` needs the whole archive in
// memory, and its streaming `Unzip` ends an entry at any header signature, which JPEG data can contain.
// Neither verifies checksums.

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_BYTES = 46;
const MAX_DIRECTORY_BYTES = 8 * 1024 * 1024;
const LOCAL_HEADER_BYTES = 30;
const STORED_METHOD = 0;
/** DEFLATE expands at most 1,032-fold, so one chunk yields at most about 8 MB. */
const INFLATE_CHUNK_BYTES = 8 * 1024;

export interface ZipEntry {
  name: string;
  /** The declared size when inflated; `readZipEntry` enforces it. */
  sizeBytes: number;
  compressedSizeBytes: number;
  isCompressed: boolean;
  isEncrypted: boolean;
  checksum: number;
  headerOffset: number;
}

function assertIntegrity(condition: boolean): void {
  if (!condition) throw new ImportError('corruptArchive');
}

async function readRange(source: ByteSource, offset: number, length: number) {
  assertIntegrity(offset + length <= source.sizeBytes);
  const bytes = length === 0 ? new Uint8Array() : await source.readBytes(offset, length);
  return { bytes, view: new DataView(bytes.buffer, bytes.byteOffset, bytes.length) };
}

async function readDirectory(source: ByteSource) {
  const tailLength = Math.min(source.sizeBytes, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const { view } = await readRange(source, source.sizeBytes - tailLength, tailLength);
  let offset = tailLength - END_RECORD_BYTES;
  while (offset >= 0 && view.getUint32(offset, true) !== END_RECORD_SIGNATURE) offset -= 1;
  assertIntegrity(offset >= 0);
  const directoryLength = view.getUint32(offset + 12, true);
  assertIntegrity(directoryLength <= MAX_DIRECTORY_BYTES);
  return readRange(source, view.getUint32(offset + 16, true), directoryLength);
}

export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const { bytes, view } = await readDirectory(source);
  const nameDecoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset + DIRECTORY_HEADER_BYTES <= bytes.length;) {
    assertIntegrity(view.getUint32(offset, true) === DIRECTORY_HEADER_SIGNATURE);
    const nameStart = offset + DIRECTORY_HEADER_BYTES;
    const nameEnd = nameStart + view.getUint16(offset + 28, true);
    entries.push({
      name: nameDecoder.decode(bytes.subarray(nameStart, nameEnd)),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      isCompressed: view.getUint16(offset + 10, true) !== STORED_METHOD,
      checksum: view.getUint32(offset + 16, true),
      compressedSizeBytes: view.getUint32(offset + 20, true),
      sizeBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

function inflateBytes(compressedBytes: Uint8Array, sizeBytes: number): Uint8Array<ArrayBuffer> {
  const output = new Uint8Array(sizeBytes);
  let outputLength = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError as soon as the data exceeds `sizeBytes`.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  try {
    for (let start = 0; start < compressedBytes.length; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      inflater.push(compressedBytes.subarray(start, end), end >= compressedBytes.length);
    }
  } catch {
    throw new ImportError('corruptArchive');
  }
  return output;
}

/** Allocates `entry.sizeBytes`, so the caller must check that against its limit first. */
export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
): Promise<Uint8Array<ArrayBuffer>> {
  if (entry.isEncrypted) throw new ImportError('encryptedArchive');
  assertIntegrity(entry.compressedSizeBytes <= 2 * entry.sizeBytes + INFLATE_CHUNK_BYTES);
  const { view } = await readRange(source, entry.headerOffset, LOCAL_HEADER_BYTES);
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER_BYTES + view.getUint16(26, true) + view.getUint16(28, true);
  const { bytes } = await readRange(source, dataOffset, entry.compressedSizeBytes);
  const content = entry.isCompressed ? inflateBytes(bytes, entry.sizeBytes) : bytes;
  assertIntegrity(content.length === entry.sizeBytes && crc32(content) === entry.checksum);
  return content;
}
