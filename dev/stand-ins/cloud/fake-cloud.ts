import type { StoreApi } from 'zustand/vanilla';

import { BackendError } from '@/lib/utils/backend-error';
import type { Account } from '@/modules/account/account-service';
import type { Chunk, CloudDocument } from '@/modules/sync/sync-backend';

import { COLLECTION_RULES, type CollectionRules } from './fake-rules';

export type FakeCollection = {
  documentsById: Map<string, CloudDocument>;
  chunksById: Map<string, Map<number, Chunk>>;
};

type FakeUserData = { isDeleted: boolean; collectionsByName: Map<string, FakeCollection> };

/** The server's state. Phones that are given the same one sync with each other. */
type FakeCloud = {
  /** The collections that the rules allow. */
  rules: CollectionRules;
  loginsByEmail: Map<string, { userId: string; password: string }>;
  dataByUserId: Map<string, FakeUserData>;
  passwordResetEmails: string[];
  /** Each document write advances it. */
  serverTimeUs: number;
};

/** One phone's connection to a FakeCloud. */
export type FakeSession = { cloud: FakeCloud; currentAccount: StoreApi<Account | null> };

export function createFakeCloud(): FakeCloud {
  return {
    rules: { ...COLLECTION_RULES },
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

export function ensureCollection(userData: FakeUserData, collectionName: string): FakeCollection {
  const collection = userData.collectionsByName.get(collectionName) ?? {
    documentsById: new Map(),
    chunksById: new Map(),
  };
  userData.collectionsByName.set(collectionName, collection);
  return collection;
}
