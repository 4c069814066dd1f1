import type { SyncProgress } from './sync-store';

type SyncDescription = { title: string; explanation: string | null };

export function formatTestCount(testCount: number): string {
  return testCount === 1 ? '1 test' : `${testCount} tests`;
}

/** The sync status in the user's words, for Settings and for a failed pull-to-refresh. */
export function describeSync({ status, queuedTestCount }: SyncProgress): SyncDescription {
  switch (status) {
    case 'idle':
    case 'syncing':
      return { title: 'Syncing…', explanation: null };
    case 'synced':
      return { title: 'Synced', explanation: null };
    case 'offline':
      return { title: 'No connection', explanation: 'Sync continues when you are back online.' };
    case 'waitingForTest':
      return {
        title: 'Sync is waiting for your test',
        explanation: 'Syncing now would affect the result.',
      };
    case 'incomplete':
      return {
        title: `${queuedTestCount > 0 ? formatTestCount(queuedTestCount) : 'Part of a place'} couldn’t sync`,
        explanation: 'Nothing is lost, and the rest are up to date.',
      };
    case 'unreachable':
      return {
        title: 'Couldn’t sync',
        explanation: 'Wayping’s servers can’t be reached. Check your connection.',
      };
    case 'serverError':
      return {
        title: 'Couldn’t sync',
        explanation: 'Wayping’s servers had a problem. Your tests are safe on this phone.',
      };
    case 'storageError':
      return {
        title: 'Couldn’t sync',
        explanation: 'This phone’s storage may be full. Free up some space.',
      };
    case 'loadError':
      return {
        title: 'Couldn’t sync',
        explanation: 'Your history couldn’t be opened. Close Wayping and open it again.',
      };
    case 'internalError':
      return { title: 'Couldn’t sync', explanation: 'Your tests are safe on this phone.' };
    case 'accountDeleted':
      return {
        title: 'This account is being deleted',
        explanation: 'Your tests no longer sync. See Account in Settings.',
      };
  }
}
