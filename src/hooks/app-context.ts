import { createContext, useContext } from 'react';

import type { Services } from '@/modules/app/services';
import type { Stores } from '@/modules/app/stores';

/** What an entry point hands to the app. */
export type AppDependencies = { services: Services; stores: Stores };

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (dependencies === null) throw new Error('AppContext has no provider');
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useStores(): Stores {
  return useAppDependencies().stores;
}
