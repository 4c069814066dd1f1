export type SharedFile = {
  fileName: string;
  mimeType: string;
  content: string;
  /** `base64` for binary content, such as an image. */
  encoding: 'utf8' | 'base64';
  /**
   * Appends more content, so that a large file is never whole in memory. If it rejects, so does
   * `shareFile`, and no file remains.
   */
  writeChunks?: (writeChunk: (chunk: string) => void) => Promise<void>;
};

export type FileSharer = {
  /**
   * Opens the system's share sheet and resolves when it closes, whether or not the user sent the
   * file. Calls must not overlap.
   */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copy that `shareFile` left for the receiving app, unless that call is still open. */
  deleteSharedCopy: () => void;
};
