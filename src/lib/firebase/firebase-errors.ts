import type { FirebaseError } from 'firebase/app';

import { BackendError, type BackendErrorReason } from '@/lib/utils/backend-error';

/** Firestore's codes have no prefix. */
const REASONS_BY_CODE: Record<string, BackendErrorReason> = {
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rateLimited',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'permissionDenied',
  'auth/invalid-credential': 'invalidCredentials',
  // A project without email enumeration protection reports these three instead.
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/user-mismatch': 'invalidCredentials',
  'functions/unauthenticated': 'permissionDenied',
  'functions/resource-exhausted': 'rateLimited',
  'functions/unavailable': 'unreachable',
  // The Functions SDK reports a request without an HTTP response as `internal`.
  'functions/internal': 'unreachable',
  'permission-denied': 'permissionDenied',
  unauthenticated: 'permissionDenied',
  'resource-exhausted': 'rateLimited',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  // Firestore Lite reports a request without an HTTP response as `unknown`.
  unknown: 'unreachable',
};

export function throwBackendError(error: unknown): never {
  // A phone bundle has both builds of @firebase/util, so `instanceof FirebaseError` is unreliable.
  const { code } = error as FirebaseError;
  throw new BackendError(REASONS_BY_CODE[code] ?? 'unknown', error);
}
