import type { FileSharer, SharedFile } from '@/modules/device/file-sharer';

export type FakeFileSharer = FileSharer & { sharedFiles: SharedFile[]; hasSharedCopy: boolean };

/** Returns `file` with all of its chunks in `content`. */
export async function joinChunks({ writeChunks, ...file }: SharedFile): Promise<SharedFile> {
  const chunks = [file.content];
  await writeChunks?.((chunk) => chunks.push(chunk));
  return { ...file, content: chunks.join('') };
}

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
      try {
        const completeFile = await joinChunks(file);
        fileSharer.sharedFiles.push(completeFile);
        fileSharer.hasSharedCopy = true;
        await openShareSheet?.(completeFile);
      } finally {
        isSheetOpen = false;
      }
    },
    deleteSharedCopy: () => {
      if (!isSheetOpen) fileSharer.hasSharedCopy = false;
    },
  };
  return fileSharer;
}
