import { useStore } from 'zustand';

import { getActiveUserId } from '@/modules/account/account-store';
import { canEditRecord } from '@/modules/account/record-ownership';
import type { SyncRecord } from '@/modules/sync/sync-collection';

import { useStores } from './app-context';

/** False for a record of an account that is not signed in. It can only be removed from this phone. */
export function useCanEditRecord(record: Pick<SyncRecord, 'userId'>): boolean {
  return useStore(useStores().accountStore, (state) =>
    canEditRecord(record, getActiveUserId(state)),
  );
}

export function useEditableRecords<Item extends Pick<SyncRecord, 'userId'>>(
  records: readonly Item[],
): Item[] {
  const userId = useStore(useStores().accountStore, getActiveUserId);
  return records.filter((record) => canEditRecord(record, userId));
}
