import type { LucideIcon } from 'lucide-react-native';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';

import type { SiteGroupIdentity } from '@/modules/sites/site-groups';

import { NETWORK_PRESENTATIONS } from '../network-pill';

export function describeSiteGroup(group: SiteGroupIdentity): { name: string; icon: LucideIcon } {
  if (group.kind === 'site') return { name: group.site.name, icon: MapPinHouse };
  const { label, icon } = NETWORK_PRESENTATIONS[group.networkType];
  return { name: group.networkName ?? label, icon };
}
