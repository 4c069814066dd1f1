/**
 * The app's private files. Paths are relative and use `/`. Writes are synchronous and not atomic,
 * create missing directories, and throw a StorageError on failure.
 */
export type FileStore = {
  /** Resolves to null when the file does not exist. */
  readText: (path: string) => Promise<string | null>;
  writeText: (path: string, text: string) => void;
  appendText: (path: string, text: string) => void;
  /** Deletes an existing destination first, so a crash can leave only the source. */
  moveFile: (sourcePath: string, destinationPath: string) => void;
  /** Does nothing when the file does not exist. */
  deleteFile: (path: string) => void;
  /** Returns an empty array when the directory does not exist. */
  listFileNames: (directoryPath: string) => string[];
};
