import { BackendError } from '@/lib/utils/backend-error';
import type { Clock } from '@/lib/utils/clock';
import { applyTimeout, TimeoutError } from '@/lib/utils/timeouts';
import type { AccountService } from '@/modules/account/account-service';
import type { Logger } from '@/modules/device/logger';
import type { FileStore } from '@/modules/storage/file-store';

import type { SyncBackend } from './sync-backend';
import type { SyncCollection } from './sync-collection';

/** Enough for one chunk, about 150 kB, at 50 kbit/s. */
const REQUEST_TIMEOUT_MS = 30_000;

export type PassDependencies = {
  accountService: AccountService;
  syncBackend: SyncBackend;
  clock: Clock;
  fileStore: FileStore;
  logger: Logger;
  appVersion: string;
  /** Synced in this order. */
  collections: readonly SyncCollection[];
};

/** One pass syncs the account `userId` until it is done or `signal` aborts. */
export type PassContext = PassDependencies & { userId: string; signal: AbortSignal };
export type CollectionContext = PassContext & { collection: SyncCollection };

/** Every request of a pass goes through here, so an aborted pass sends and receives nothing more. */
export function sendRequest<Response>(
  { clock, signal }: Pick<PassContext, 'clock' | 'signal'>,
  request: () => Promise<Response>,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    function rejectAsAborted(): void {
      reject(new Error('The sync pass was aborted'));
    }
    if (signal.aborted) return rejectAsAborted();

    signal.addEventListener('abort', rejectAsAborted);
    void applyTimeout(clock, request(), REQUEST_TIMEOUT_MS)
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}

export function isConnectionError(error: unknown): boolean {
  return (
    error instanceof TimeoutError ||
    (error instanceof BackendError && error.reason === 'unreachable')
  );
}
