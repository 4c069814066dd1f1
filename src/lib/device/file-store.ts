import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { StorageError } from '@/lib/utils/storage-error';
import type { FileStore } from '@/modules/storage/file-store';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function writeFile(path: string, write: (file: File) => void): void {
  try {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    write(file);
  } catch (error) {
    throw new StorageError(path, error);
  }
}

export const deviceFileStore: FileStore = {
  readText: async (path) => {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  writeText: (path, text) => writeFile(path, (file) => file.write(text)),

  // On iOS, `write` with `append` raises an Objective-C exception on a full disk. A file handle
  // throws a catchable error instead.
  appendText: (path, text) =>
    writeFile(path, (file) => {
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(new TextEncoder().encode(text));
      } finally {
        handle.close();
      }
    }),

  moveFile: (sourcePath, destinationPath) => {
    getFile(sourcePath).moveSync(getFile(destinationPath), { overwrite: true });
  },

  deleteFile: (path) => {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  listFileNames: (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
