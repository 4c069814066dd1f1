import type { Floor } from '@/modules/model/site';
import type { SiteStore } from '@/modules/sites/site-store';

import samplePlanImages from './sample-plan-images.json';
import { SAMPLE_PLAN_SIZE, SAMPLE_PLANS } from './sample-plans';

/** Adds a floor with a sample plan's name, image and router. */
export function addSampleFloor(
  siteStore: SiteStore,
  siteId: string,
  planKey: keyof typeof SAMPLE_PLANS,
): Floor {
  const { name, routerPosition } = SAMPLE_PLANS[planKey];
  const aspectRatio = SAMPLE_PLAN_SIZE.width / SAMPLE_PLAN_SIZE.height;
  return siteStore.getState().addFloor(siteId, {
    name,
    routerPosition,
    image: { base64: samplePlanImages[planKey], mimeType: 'image/png', aspectRatio },
  });
}
