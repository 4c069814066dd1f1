import {
  createQuantity,
  type NumberFormatters,
  type Quantity,
} from '@/modules/format/number-formatters';
import { getTransferSpeed, type SpeedResult } from '@/modules/model/speed-result';
import type { SurveySummary } from '@/modules/model/survey-summary';
import type { Test } from '@/modules/model/test-record';

/** Medians describe only the moments with a connection. Above this loss, that misleads. */
const MAX_LOSS_RATIO_FOR_MEDIAN = 0.1;

function getSpeedHeadline(result: SpeedResult, { formatSpeed }: NumberFormatters): Quantity {
  const isUpload = result.direction === 'upload';
  const { value, isLowerBound } = getTransferSpeed(result, isUpload ? 'upload' : 'download');
  const speed = formatSpeed(value, isLowerBound);
  return isUpload ? { ...speed, unit: `${speed.unit} up`, text: `${speed.text} up` } : speed;
}

function canShowMedian({ lostProbeCount, probeCount }: SurveySummary): boolean {
  return lostProbeCount <= probeCount * MAX_LOSS_RATIO_FOR_MEDIAN;
}

function getSurveyHeadline(summary: SurveySummary, formatters: NumberFormatters): Quantity | null {
  const { medianDownMbps, isDownLowerBound, stallCount, gradeShares } = summary;
  if (canShowMedian(summary) && medianDownMbps !== null) {
    return formatters.formatSpeed(medianDownMbps, isDownLowerBound);
  }
  if (stallCount !== null) {
    const unit = stallCount === 1 ? 'stall' : 'stalls';
    return createQuantity(formatters.formatInteger(stallCount), unit);
  }
  return gradeShares && createQuantity(formatters.formatPercent(gradeShares.good), 'good');
}

/** The one number that stands for `test` in a list. Null unless it completed with a result. */
export function getTestHeadline(test: Test, formatters: NumberFormatters): Quantity | null {
  if (test.status !== 'completed') return null;
  switch (test.type) {
    case 'speed':
      return getSpeedHeadline(test.speedResult, formatters);
    case 'coverage':
    case 'drive':
      return getSurveyHeadline(test.surveySummary, formatters);
    case 'room':
      return canShowMedian(test.surveySummary) && test.surveySummary.medianLatencyMs !== null
        ? formatters.formatLatency(test.surveySummary.medianLatencyMs)
        : getSurveyHeadline(test.surveySummary, formatters);
  }
}
