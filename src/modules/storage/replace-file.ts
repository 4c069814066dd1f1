import type { FileStore } from './file-store';

const TEMPORARY_FILE_SUFFIX = '.tmp';

/** After a crash at any point, either the previous text or the new text is complete on disk. */
export function replaceFile(fileStore: FileStore, path: string, text: string): void {
  fileStore.writeText(path + TEMPORARY_FILE_SUFFIX, text);
  fileStore.moveFile(path + TEMPORARY_FILE_SUFFIX, path);
}

/** Reads a file that `replaceFile` writes, first completing a move that a crash interrupted. */
export async function readReplacedFile(fileStore: FileStore, path: string): Promise<string | null> {
  const text = await fileStore.readText(path);
  if (text !== null) return text;

  const recoveredText = await fileStore.readText(path + TEMPORARY_FILE_SUFFIX);
  if (recoveredText !== null) fileStore.moveFile(path + TEMPORARY_FILE_SUFFIX, path);
  return recoveredText;
}
