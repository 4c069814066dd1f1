import { type ReactElement, useState } from 'react';

import { CarrierChooser } from '@/components/domain/carriers/carrier-chooser';
import { ListRow } from '@/components/ui/list-row';
import { useServices, useStores } from '@/hooks/app-context';
import { showErrorToast, showToast } from '@/hooks/toasts';
import { useCanEditRecord } from '@/hooks/use-can-edit-record';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { useSetting } from '@/hooks/use-setting';
import { canHaveCarrier, getTestCarrier } from '@/modules/model/carrier';
import type { Test } from '@/modules/model/test-record';

/** Shows and corrects the carrier. A correction of the newest test also applies to new tests. */
export function CarrierRow({ test }: { test: Test }): ReactElement {
  const { logger } = useServices();
  const { historyStore } = useStores();
  const canEdit = useCanEditRecord(test);
  const isNewest = useFinishedTests().find(canHaveCarrier)?.id === test.id;
  const [defaultCarrier, setDefaultCarrier] = useSetting('chosenCarrier');
  const [isOpen, setIsOpen] = useState(false);

  function saveCarrier(carrier: string | null): void {
    try {
      historyStore.getState().setTestCarrier(test.id, carrier);
    } catch (error) {
      logger.logError(`Saving the carrier failed: testId=${test.id}`, error);
      showErrorToast('Couldn’t save the carrier. Free up some storage, then try again.');
      return;
    }
    if (!isNewest || carrier === defaultCarrier) return;
    setDefaultCarrier(carrier);
    showToast(`New tests will use ${carrier ?? 'the name your phone reports'} too.`);
  }

  return (
    <>
      <ListRow
        title="Carrier"
        value={getTestCarrier(test) ?? 'Not set'}
        onPress={canEdit ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <CarrierChooser
          chosenCarrier={test.chosenCarrier}
          onSelect={saveCarrier}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
