import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Site } from '@/modules/model/site';
import type { Test } from '@/modules/model/test-record';
import { createSiteResolver, groupTestsBySite, type SiteGroup } from '@/modules/sites/site-groups';

import { useStores } from './app-context';
import { useEditableRecords } from './use-can-edit-record';
import { useFinishedTests } from './use-finished-tests';

export function useSites(): readonly Site[] {
  return useStore(useStores().siteStore, (state) => state.sites);
}

/** The sites to which the active account can add tests. */
export function useEditableSites(): Site[] {
  return useEditableRecords(useSites());
}

/** Every site and every network with tests. Groups and their tests are ordered newest first. */
export function useSiteGroups(): SiteGroup[] {
  const tests = useFinishedTests();
  const sites = useSites();
  return useMemo(() => groupTestsBySite(tests, sites), [tests, sites]);
}

/** The site or network of `test`, with all its tests. */
export function useSiteGroupOfTest(test: Test): SiteGroup {
  const tests = useFinishedTests();
  const sites = useSites();
  return useMemo(() => {
    const resolveSite = createSiteResolver(sites);
    const identity = resolveSite(test);
    return { ...identity, tests: tests.filter((other) => resolveSite(other).key === identity.key) };
  }, [test, tests, sites]);
}
