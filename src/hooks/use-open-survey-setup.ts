import type { SiteGroupIdentity } from '@/modules/sites/site-groups';

import { type StackRoutes, useAppNavigation } from './use-app-navigation';

type OpenSurveySetup = (params: StackRoutes['SurveySetup'], method?: 'push' | 'replace') => void;

/** Returns a function that opens a survey's setup with the site of `group` selected. */
export function useOpenSurveySetup(group: SiteGroupIdentity): OpenSurveySetup {
  const navigation = useAppNavigation();
  const siteId = group.kind === 'site' ? group.site.id : undefined;
  return (params, method = 'push') => navigation[method]('SurveySetup', { ...params, siteId });
}
