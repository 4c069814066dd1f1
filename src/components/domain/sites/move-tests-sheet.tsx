import type { ReactElement } from 'react';

import { useStores } from '@/hooks/app-context';
import { showSuccessToast } from '@/hooks/toasts';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { saveSiteChoice, type SiteChoice } from '@/modules/sites/site-choice';

import { SiteChooser } from './site-chooser';

type MoveTestsSheetProps = {
  testIds: readonly string[];
  currentSiteId: string | null;
  /** Joins the chosen site's Wi-Fi names. */
  wifiName?: string | null;
  onMoved?: (siteId: string) => void;
  onClose: () => void;
};

export function MoveTestsSheet({
  testIds,
  currentSiteId,
  wifiName = null,
  onMoved,
  onClose,
}: MoveTestsSheetProps): ReactElement {
  const { siteStore } = useStores();
  const attemptWrite = useAttemptWrite();

  function moveTests(choice: SiteChoice): void {
    const siteId = saveSiteChoice(siteStore.getState(), choice, {
      type: 'wifi',
      carrierOrSsid: wifiName,
    });
    siteStore.getState().moveTests(testIds, siteId);
    showSuccessToast(`Moved to ${choice.name}`);
    onMoved?.(siteId);
  }

  return (
    <SiteChooser
      title="Move to a place"
      selectedSiteId={currentSiteId}
      onSelect={(choice) => attemptWrite(() => moveTests(choice))}
      onClose={onClose}
    />
  );
}
