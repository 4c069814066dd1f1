import { getMeasurement } from '@/modules/analysis/assessment/speed-metrics';
import {
  createQuantity,
  type NumberFormatters,
  type Quantity,
} from '@/modules/format/number-formatters';
import type { SpeedResult } from '@/modules/model/speed-result';
import type { Test } from '@/modules/model/test-record';

import { isSurveyTest, type SurveyTest } from './survey-test';

/** Medians describe only the moments with a connection. Above this loss, that misleads. */
const MAX_LOSS_RATIO_FOR_MEDIAN = 0.1;

function getSpeedHeadline(result: SpeedResult, { formatSpeed }: NumberFormatters): Quantity {
  const isUpload = result.direction === 'upload';
  const { value, isLowerBound } = getMeasurement(result, isUpload ? 'upload' : 'download');
  const speed = formatSpeed(value, isLowerBound);
  return isUpload ? { ...speed, unit: `${speed.unit} up`, text: `${speed.text} up` } : speed;
}

function getSurveyHeadline(test: SurveyTest, formatters: NumberFormatters): Quantity | null {
  const { medianLatencyMs, medianDownMbps, stallCount, gradeShares } = test.surveySummary;
  const { lostProbeCount, probeCount, isDownLowerBound } = test.surveySummary;
  const canShowMedian = lostProbeCount <= probeCount * MAX_LOSS_RATIO_FOR_MEDIAN;
  if (canShowMedian && test.type === 'room' && medianLatencyMs !== null) {
    return formatters.formatLatency(medianLatencyMs);
  }
  if (canShowMedian && medianDownMbps !== null) {
    return formatters.formatSpeed(medianDownMbps, isDownLowerBound);
  }
  if (stallCount !== null) {
    return createQuantity(
      formatters.formatInteger(stallCount),
      stallCount === 1 ? 'stall' : 'stalls',
    );
  }
  return gradeShares && createQuantity(formatters.formatPercent(gradeShares.good), 'good');
}

/** The one number that stands for `test` in a list. Null unless it completed with a result. */
export function getTestHeadline(test: Test, formatters: NumberFormatters): Quantity | null {
  if (test.status !== 'completed') return null;
  if (isSurveyTest(test)) return getSurveyHeadline(test, formatters);
  return test.speedResult && getSpeedHeadline(test.speedResult, formatters);
}
