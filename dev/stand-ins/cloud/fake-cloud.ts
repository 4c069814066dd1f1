import type { StoreApi } from 'zustand/vanilla';

import { BackendError } from '@/lib/utils/backend-error';
import type { Account } from '@/modules/account/account-service';
import type { SummaryDocument } from '@/modules/sync/sync-backend';

export type FakeUserData = {
  isDeleted: boolean;
  summariesByTestId: Map<string, SummaryDocument>;
  chunksByTestId: Map<string, Map<number, string>>;
};

/** The server's state. Phones that are given the same one sync with each other. */
export type FakeCloud = {
  loginsByEmail: Map<string, { userId: string; password: string }>;
  dataByUserId: Map<string, FakeUserData>;
  passwordResetEmails: string[];
  /** Each summary write advances it. */
  serverTimeUs: number;
};

/** One phone's connection to a FakeCloud. */
export type FakeSession = { cloud: FakeCloud; currentAccount: StoreApi<Account | null> };

export function createFakeCloud(): FakeCloud {
  return {
    loginsByEmail: new Map(),
    dataByUserId: new Map(),
    passwordResetEmails: [],
    serverTimeUs: Date.UTC(2026, 0, 1) * 1000,
  };
}

/** Throws unless `userId` is the session's own account. */
export function getOwnData({ cloud, currentAccount }: FakeSession, userId: string): FakeUserData {
  const userData = cloud.dataByUserId.get(userId);
  if (userData === undefined || currentAccount.getState()?.userId !== userId) {
    throw new BackendError('permissionDenied');
  }
  return userData;
}
