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

  function writeText(path: string, text: string): void {
    if (isDiskFull) throw new Error(`ENOSPC: no space left on device, path=${path}`);
    setText(path, text);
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
    writeText,
    appendText: (path, text) => writeText(path, (textsByPath.get(path) ?? '') + text),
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
