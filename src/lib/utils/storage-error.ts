/** A refused write, usually because the disk is full. */
export class StorageError extends Error {
  constructor(path: string, cause: unknown) {
    super(`Writing path=${path} failed: ${String(cause)}`, { cause });
    this.name = 'StorageError';
  }
}
