import { BackendError } from '@/lib/utils/backend-error';
import type { PageStart, SyncBackend, TestKey } from '@/modules/sync/sync-backend';

import { type FakeSession, getOwnData } from './fake-cloud';
import { isChunkWriteAllowed, isSummaryWriteAllowed } from './fake-rules';

const WRITE_DURATION_US = 1000;

function comparePositions(first: PageStart, second: PageStart): number {
  const [firstId, secondId] = [first.testId ?? '', second.testId ?? ''];
  const idOrder = Number(firstId > secondId) - Number(firstId < secondId);
  return first.serverUpdatedAtUs - second.serverUpdatedAtUs || idOrder;
}

export function createFakeSyncBackend(session: FakeSession): SyncBackend {
  function getChunks({ userId, testId }: TestKey): Map<number, string> {
    const { chunksByTestId } = getOwnData(session, userId);
    const chunks = chunksByTestId.get(testId) ?? new Map<number, string>();
    chunksByTestId.set(testId, chunks);
    return chunks;
  }

  return {
    listSummaries: async (userId, start, pageSize) =>
      [...getOwnData(session, userId).summariesByTestId.values()]
        .filter((document) => comparePositions(document, start) > 0)
        .sort(comparePositions)
        .slice(0, pageSize),

    readSummary: async ({ userId, testId }) =>
      getOwnData(session, userId).summariesByTestId.get(testId) ?? null,

    writeSummary: async (key, write) => {
      const { isDeleted, summariesByTestId } = getOwnData(session, key.userId);
      const storedDocument = summariesByTestId.get(key.testId);
      const storedVersion = storedDocument?.serverUpdatedAtUs ?? null;
      if (storedVersion !== write.expectedServerUpdatedAtUs) return 'conflict';
      if (isDeleted || !isSummaryWriteAllowed(key, write, storedDocument)) {
        throw new BackendError('permissionDenied');
      }

      session.cloud.serverTimeUs += WRITE_DURATION_US;
      summariesByTestId.set(key.testId, {
        testId: key.testId,
        serverUpdatedAtUs: session.cloud.serverTimeUs,
        data: write.summary,
      });
      for (const chunkIndex of write.deletedChunkIndexes) getChunks(key).delete(chunkIndex);
      return 'written';
    },

    listChunkIndexes: async (key) => [...getChunks(key).keys()],

    readChunk: async (key, chunkIndex) => getChunks(key).get(chunkIndex) ?? null,

    writeChunk: async (key, chunkIndex, text) => {
      if (getOwnData(session, key.userId).isDeleted || !isChunkWriteAllowed(chunkIndex, text)) {
        throw new BackendError('permissionDenied');
      }
      getChunks(key).set(chunkIndex, text);
    },
  };
}
