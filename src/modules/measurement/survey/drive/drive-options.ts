import type { Server } from '@/modules/model/server';

import type { SurveyRequest, SurveyRun } from '../survey-state';

/** Returns null unless `request` runs speed samples. */
export function getSpeedServer(request: SurveyRequest): Server | null {
  return request.type === 'drive' && request.driveMode === 'speed30' ? request.server : null;
}

export function hasUsedCellularLimit({ request, cellularBytesUsed }: SurveyRun): boolean {
  if (request.type !== 'drive' || request.driveMode === 'quality') return false;
  return request.cellularLimitBytes !== null && cellularBytesUsed >= request.cellularLimitBytes;
}
