import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/modules/export/file-sharer';

const SHARED_DIRECTORY_NAME = 'shared';

function deleteSharedCopy(): void {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export const deviceFileSharer: FileSharer = {
  // The copy outlives the call, because an Android app can read it after the share sheet closes.
  shareFile: async ({ fileName, mimeType, content, encoding }) => {
    deleteSharedCopy();
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedCopy,
};
