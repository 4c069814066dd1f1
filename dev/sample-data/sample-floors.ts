import type { Floor } from '@/modules/model/site';
import type { FloorFields, FloorImageInput } from '@/modules/sites/site-fields';
import type { SiteStore } from '@/modules/sites/site-store';

import samplePlanImages from './sample-plan-images.json';
import { SAMPLE_PLAN_SIZE, SAMPLE_PLANS } from './sample-plans';

type SamplePlanKey = keyof typeof SAMPLE_PLANS;

export function getSampleFloorFields(
  planKey: SamplePlanKey,
): FloorFields & { image: FloorImageInput } {
  const { name, routerPosition } = SAMPLE_PLANS[planKey];
  const aspectRatio = SAMPLE_PLAN_SIZE.width / SAMPLE_PLAN_SIZE.height;
  return {
    name,
    routerPosition,
    aspectRatio,
    image: { base64: samplePlanImages[planKey], mimeType: 'image/png', aspectRatio },
  };
}

/** Adds a floor with a sample plan's name, image and router. */
export function addSampleFloor(
  siteStore: SiteStore,
  siteId: string,
  planKey: SamplePlanKey,
): Floor {
  return siteStore.getState().addFloor(siteId, getSampleFloorFields(planKey));
}
