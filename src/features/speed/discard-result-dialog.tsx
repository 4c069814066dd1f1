import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Dialog } from '@/components/ui/dialog';
import { useStores } from '@/hooks/app-context';

/** Asks before closing, or starting another test, loses a result that could not be saved. */
export function DiscardResultDialog(): ReactElement | null {
  const request = useStore(useStores().speedTestStore, (state) => state.discardRequest);
  if (request === null) return null;

  return (
    <Dialog
      isDestructive
      title="Discard this result?"
      message="It isn’t saved, so it won’t be in History. To keep it, free up some space and save it again."
      confirmLabel="Discard"
      cancelLabel="Keep"
      onConfirm={request.confirm}
      onCancel={request.cancel}
    />
  );
}
