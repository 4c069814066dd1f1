export type BackendErrorReason =
  | 'unreachable'
  | 'permissionDenied'
  | 'rateLimited'
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'accountDisabled'
  | 'unknown';

/** A failed backend request, with a reason that does not depend on the backend's SDK. */
export class BackendError extends Error {
  readonly reason: BackendErrorReason;

  constructor(reason: BackendErrorReason, cause?: unknown) {
    super(`Backend request failed with reason=${reason}`, { cause });
    this.name = 'BackendError';
    this.reason = reason;
  }
}
