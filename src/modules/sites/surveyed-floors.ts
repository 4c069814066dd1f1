import type { Floor } from '@/modules/model/site';
import type { FloorPlanSurvey } from '@/modules/model/test-record';

import type { SiteGroup } from './site-groups';

/** `test` is the floor's latest survey that has a point. */
export type SurveyedFloor = { floor: Floor; test: FloorPlanSurvey | null };

/** Returns the floors of `group`, whose tests are ordered newest first. */
export function listSurveyedFloors(group: SiteGroup, floors: readonly Floor[]): SurveyedFloor[] {
  if (group.kind !== 'site') return [];
  const surveys = group.tests
    .filter((test) => test.type === 'floorPlan')
    .filter(({ floorPlanSummary }) => floorPlanSummary.pointCount > 0);
  return floors
    .filter(({ siteId }) => siteId === group.site.id)
    .map((floor) => ({ floor, test: surveys.find(({ floorId }) => floorId === floor.id) ?? null }));
}
