import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import type { Server } from '@/modules/model/server';

type RemoveServerButtonProps = { server: Server; onRemove: () => void };

export function RemoveServerButton({ server, onRemove }: RemoveServerButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval(): void {
    setIsConfirming(false);
    onRemove();
  }

  return (
    <>
      <Button
        label="Remove server"
        variant="secondary"
        icon={Trash}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={`Remove “${server.name}”?`}
          message="Tests that used it stay in History."
          confirmLabel="Remove"
          isDestructive
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
