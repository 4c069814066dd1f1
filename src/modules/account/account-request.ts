import { BackendError, type BackendErrorReason } from '@/lib/utils/backend-error';
import type { Clock } from '@/lib/utils/clock';
import { StorageError } from '@/lib/utils/storage-error';
import { applyTimeout, TimeoutError } from '@/lib/utils/timeouts';
import type { NetworkMonitor } from '@/modules/device/device-state';

const REQUEST_TIMEOUT_MS = 10_000;

/** `storageError` means that the account is deleted but this phone's records are unchanged. */
export type AccountFailure = BackendErrorReason | 'offline' | 'timeout' | 'storageError';

export type RequestDependencies = { clock: Clock; networkMonitor: NetworkMonitor };

export function classifyAccountError(error: unknown): AccountFailure {
  if (error instanceof TimeoutError) return 'timeout';
  if (error instanceof StorageError) return 'storageError';
  return error instanceof BackendError ? error.reason : 'unknown';
}

/**
 * Resolves to null on success, and never rejects. The signal that `request` receives aborts on a
 * timeout, and when `options.signal` aborts before the request has settled.
 */
export async function sendAccountRequest(
  { clock, networkMonitor }: RequestDependencies,
  request: (signal: AbortSignal) => Promise<void>,
  { signal, timeoutMs = REQUEST_TIMEOUT_MS }: { signal?: AbortSignal; timeoutMs?: number } = {},
): Promise<AccountFailure | null> {
  if (networkMonitor.getState().type === 'none') return 'offline';

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  signal?.addEventListener('abort', abortRequest);
  try {
    await applyTimeout(clock, request(controller.signal), timeoutMs);
    return null;
  } catch (error) {
    abortRequest();
    return classifyAccountError(error);
  } finally {
    signal?.removeEventListener('abort', abortRequest);
  }
}
