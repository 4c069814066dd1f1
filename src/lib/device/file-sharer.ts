import { toByteArray } from 'base64-js';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer, SharedFile } from '@/modules/device/file-sharer';

const SHARED_DIRECTORY_NAME = 'shared';

function deleteSharedCopy(): void {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

function encodeChunk(chunk: string, encoding: SharedFile['encoding']): Uint8Array {
  return encoding === 'base64' ? toByteArray(chunk) : new TextEncoder().encode(chunk);
}

async function writeSharedCopy(sharedFile: SharedFile): Promise<File> {
  const { fileName, content, encoding, writeChunks } = sharedFile;
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true });
  const handle = file.open(FileMode.Append);

  function writeChunk(chunk: string): void {
    if (chunk !== '') handle.writeBytes(encodeChunk(chunk, encoding));
  }

  try {
    writeChunk(content);
    await writeChunks?.(writeChunk);
  } finally {
    handle.close();
  }
  return file;
}

export function createDeviceFileSharer(): FileSharer {
  let isSharing = false;

  return {
    // The copy outlives the call, because an Android app can read it after the share sheet closes.
    shareFile: async (sharedFile) => {
      isSharing = true;
      try {
        deleteSharedCopy();
        const { uri } = await writeSharedCopy(sharedFile).catch((error: unknown) => {
          deleteSharedCopy();
          throw error;
        });
        await shareAsync(uri, { mimeType: sharedFile.mimeType });
      } finally {
        isSharing = false;
      }
    },
    deleteSharedCopy: () => {
      if (!isSharing) deleteSharedCopy();
    },
  };
}
