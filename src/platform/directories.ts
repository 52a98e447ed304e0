import { Directory, type File, Paths } from 'expo-file-system';

// The capitalized names are chosen by the Expo libraries that write to them.
const DIRECTORY_LOCATIONS = {
  database: { root: 'document', name: 'SQLite' },
  photos: { root: 'document', name: 'photos' },
  exports: { root: 'cache', name: 'exports' },
  pickedFiles: { root: 'cache', name: 'picked-files' },
  imagePickerCache: { root: 'cache', name: 'ImagePicker' },
  imageManipulatorCache: { root: 'cache', name: 'ImageManipulator' },
  printCache: { root: 'cache', name: 'Print' },
} as const;

type DirectoryId = keyof typeof DIRECTORY_LOCATIONS;

export function getDirectory(directoryId: DirectoryId): Directory {
  const { root, name } = DIRECTORY_LOCATIONS[directoryId];
  return new Directory(Paths[root], name);
}

/** Returns the directory, creating it when it is missing. */
export function ensureDirectory(directoryId: DirectoryId): Directory {
  const directory = getDirectory(directoryId);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}
