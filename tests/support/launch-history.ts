import { systemClock } from '@/lib/utils/clock';
import { createHistoryStore } from '@/modules/history/history-store';
import type { FileStore } from '@/modules/storage/file-store';
import { createFakeLogger } from '@dev/stand-ins/fake-logger';

/** Returns the state of a new history store that has loaded `fileStore`, as after a launch. */
export async function launchHistory(fileStore: FileStore) {
  const historyStore = createHistoryStore({
    fileStore,
    clock: systemClock,
    logger: createFakeLogger(),
  });
  await historyStore.getState().loadHistory();
  return historyStore.getState();
}
