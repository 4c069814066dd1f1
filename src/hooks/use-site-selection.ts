import { useState } from 'react';
import { useStore } from 'zustand';

import { saveSiteChoice, type SiteChoice, suggestSiteChoice } from '@/modules/sites/site-choice';

import { useServices, useStores } from './app-context';
import { showErrorToast } from './toasts';
import { useNetworkState } from './use-network-type';
import { useEditableSites } from './use-sites';

export type SiteSelection = {
  choice: SiteChoice;
  selectSite: (choice: SiteChoice) => void;
  /** Creates the chosen site if it is new, and returns its ID. A failure shows a toast and returns null. */
  saveSite: () => string | null;
};

/** The site of a test that is being set up. It follows the network until the user chooses one. */
export function useSiteSelection(initialSiteId?: string): SiteSelection {
  const { logger } = useServices();
  const siteState = useStore(useStores().siteStore);
  const network = useNetworkState();
  const initialSite = useEditableSites().find(({ id }) => id === initialSiteId);
  const [selectedChoice, selectSite] = useState<SiteChoice | undefined>(initialSite);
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
