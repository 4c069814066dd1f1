import { StorageError } from '@/lib/utils/storage-error';
import type { FileStore } from '@/modules/storage/file-store';

export type FakeFileStore = FileStore & {
  textsByPath: Map<string, string>;
  setDiskFull: (isDiskFull: boolean) => void;
};

/** `onChange` receives the path of each written or deleted file. */
export function createFakeFileStore(
  textsByPath = new Map<string, string>(),
  onChange?: (path: string) => void,
): FakeFileStore {
  let isDiskFull = false;

  function setText(path: string, text: string): void {
    textsByPath.set(path, text);
    onChange?.(path);
  }

  // FileSystemFile.kt and FileSystemFile.swift create or truncate a file before they write to it, so
  // a failed write leaves only `retainedText`. Writing no bytes needs no space.
  function writeAfter(path: string, retainedText: string, text: string): void {
    setText(path, isDiskFull ? retainedText : retainedText + text);
    if (isDiskFull && text !== '')
      throw new StorageError(path, new Error('ENOSPC: no space left on device'));
  }

  function deleteFile(path: string): void {
    textsByPath.delete(path);
    onChange?.(path);
  }

  return {
    textsByPath,
    setDiskFull: (nextIsDiskFull) => {
      isDiskFull = nextIsDiskFull;
    },
    readText: async (path) => textsByPath.get(path) ?? null,
    writeText: (path, text) => writeAfter(path, '', text),
    appendText: (path, text) => writeAfter(path, textsByPath.get(path) ?? '', text),
    moveFile: (sourcePath, destinationPath) => {
      const text = textsByPath.get(sourcePath);
      if (text === undefined) throw new Error(`ENOENT: sourcePath=${sourcePath}`);
      setText(destinationPath, text);
      deleteFile(sourcePath);
    },
    deleteFile,
    listFileNames: (directoryPath) =>
      [...textsByPath.keys()]
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .map((path) => path.slice(directoryPath.length + 1)),
  };
}
