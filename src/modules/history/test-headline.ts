import type { Formatters } from '@/modules/format/formatters';
import type { Quantity } from '@/modules/format/number-formatters';
import { getTransferSpeed, type SpeedResult } from '@/modules/model/speed-result';
import type { Test } from '@/modules/model/test-record';

import { getFloorHeadline } from './floor-headline';
import { getSurveyHeadline } from './survey-headline';

function getSpeedHeadline(result: SpeedResult, { formatSpeed }: Formatters): Quantity {
  const isUpload = result.direction === 'upload';
  const { value, isLowerBound } = getTransferSpeed(result, isUpload ? 'upload' : 'download');
  const speed = formatSpeed(value, isLowerBound);
  return isUpload ? { ...speed, unit: `${speed.unit} up`, text: `${speed.text} up` } : speed;
}

/** The one number that stands for `test` in a list. Null unless it completed with a result. */
export function getTestHeadline(test: Test, formatters: Formatters): Quantity | null {
  if (test.status !== 'completed') return null;
  if (test.type === 'floorPlan') return getFloorHeadline(test.floorPlanSummary, formatters);
  return test.type === 'speed'
    ? getSpeedHeadline(test.speedResult, formatters)
    : getSurveyHeadline(test, formatters);
}
