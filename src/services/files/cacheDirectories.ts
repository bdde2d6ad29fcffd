import { Directory, File, Paths } from 'expo-file-system';

/** Subdirectories of the cache that hold user content. Expo modules create all but the first. */
export const CACHE_DIRECTORY_NAMES = [
  'Outgoing',
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
] as const;

export function deleteCacheDirectory(name: (typeof CACHE_DIRECTORY_NAMES)[number]): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/**
 * Creates an empty file for another app to read, and deletes the previous one. A file must outlive
 * its share sheet, because the receiving app on Android can read it after the sheet has closed.
 */
export function createOutgoingFile(fileName: string): File {
  deleteCacheDirectory('Outgoing');
  const file = new File(Paths.cache, 'Outgoing', fileName);
  file.create({ intermediates: true });
  return file;
}
