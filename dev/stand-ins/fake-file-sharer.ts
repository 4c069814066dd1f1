import type { FileSharer, SharedFile } from '@/modules/export/file-sharer';

export type FakeFileSharer = FileSharer & { sharedFiles: SharedFile[]; hasSharedCopy: boolean };

/** `openShareSheet` stands for the system's share sheet. Like Android, it refuses a second one. */
export function createFakeFileSharer(
  openShareSheet?: (file: SharedFile) => void | Promise<void>,
): FakeFileSharer {
  let isSheetOpen = false;

  const fileSharer: FakeFileSharer = {
    sharedFiles: [],
    hasSharedCopy: false,
    shareFile: async (file) => {
      if (isSheetOpen) throw new Error(`Another share is in progress, fileName=${file.fileName}`);
      isSheetOpen = true;
      fileSharer.sharedFiles.push(file);
      fileSharer.hasSharedCopy = true;
      try {
        await openShareSheet?.(file);
      } finally {
        isSheetOpen = false;
      }
    },
    deleteSharedCopy: () => {
      fileSharer.hasSharedCopy = false;
    },
  };
  return fileSharer;
}
