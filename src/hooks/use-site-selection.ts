import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { saveSiteChoice, type SiteChoice, suggestSiteChoice } from '@/modules/sites/site-choice';

import { useServices, useStores } from './app-context';
import { showErrorToast } from './toasts';

export type SiteSelection = {
  choice: SiteChoice;
  selectSite: (choice: SiteChoice) => void;
  /** Creates the chosen site if it is new, and returns its ID. A failure shows a toast and returns null. */
  saveSite: () => string | null;
};

/** The site of a test that is being set up. It follows the network until the user chooses one. */
export function useSiteSelection(initialSiteId?: string): SiteSelection {
  const { networkMonitor, logger } = useServices();
  const siteState = useStore(useStores().siteStore);
  const network = useSyncExternalStore(networkMonitor.subscribe, networkMonitor.getState);
  const [selectedChoice, selectSite] = useState<SiteChoice | undefined>(() =>
    siteState.sites.find(({ id }) => id === initialSiteId),
  );
  const choice = selectedChoice ?? suggestSiteChoice(siteState, network);

  function saveSite(): string | null {
    try {
      const id = saveSiteChoice(siteState, choice, network);
      selectSite({ id, name: choice.name });
      return id;
    } catch (error) {
      logger.logError(`Saving the chosen site failed: siteId=${choice.id}`, error);
      showErrorToast('Couldn’t save this place', {
        description: 'Free up some storage, then try again.',
      });
      return null;
    }
  }

  return { choice, selectSite, saveSite };
}
