import type { TransferDirection } from '@/modules/model/speed-result';
import type { Test } from '@/modules/model/test-record';
import type { SiteGroupIdentity } from '@/modules/sites/site-groups';

import { getServerScope } from '../assessment/server-scope';

/** In Mbit/s. Null when the user has not entered that direction. */
export type ContractedSpeeds = Record<TransferDirection, number | null>;

const NO_CONTRACTED_SPEEDS: ContractedSpeeds = { download: null, upload: null };

export function getContractedSpeeds(group: SiteGroupIdentity): ContractedSpeeds {
  if (group.kind === 'network') return NO_CONTRACTED_SPEEDS;
  return { download: group.site.contractedDownMbps, upload: group.site.contractedUpMbps };
}

/** False for LAN and UDP tests, and for a cellular test at a site that has a Wi-Fi connection. */
export function measuresGroupConnection(test: Test, group: SiteGroupIdentity): boolean {
  const hasWifi = group.kind === 'site' && group.site.wifiNames.length > 0;
  if (hasWifi && test.networkType === 'cellular') return false;
  if (test.type !== 'speed') return true;
  return test.speedResult.mode === 'tcp' && getServerScope(test.speedResult) === 'internet';
}

/** Returns the speeds that `test`, a member of `group`, can be compared with. */
export function getApplicableContractedSpeeds(
  test: Test,
  group: SiteGroupIdentity,
): ContractedSpeeds {
  return measuresGroupConnection(test, group) ? getContractedSpeeds(group) : NO_CONTRACTED_SPEEDS;
}
