import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { formatTestCount } from '@/modules/sync/describe-sync';

type IncompleteDownloadDialogProps = {
  missingTestCount: number;
  onConfirm: () => void;
  onCancel: () => void;
};

export function IncompleteDownloadDialog({
  missingTestCount,
  ...handlers
}: IncompleteDownloadDialogProps): ReactElement {
  const subject = missingTestCount === 0 ? 'some of your data' : formatTestCount(missingTestCount);
  return (
    <Dialog
      isDestructive
      title={`Lose ${subject}?`}
      message="This phone couldn’t download everything in your account. If you delete it now, what is missing here can’t be downloaded again."
      confirmLabel="Delete anyway"
      cancelLabel="Not now"
      {...handlers}
    />
  );
}
