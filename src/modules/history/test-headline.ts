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
  const speed = formatSpeed(isUpload ? result.upMbps : result.downMbps);
  const headline = isUpload ? createQuantity(speed.value, `${speed.unit} up`) : speed;
  const details = isUpload ? result.upload : result.download;
  if (!details?.limitedBy) return headline;
  return { ...headline, value: `≥${headline.value}`, text: `at least ${headline.text}` };
}

function getSurveyHeadline(test: SurveyTest, formatters: NumberFormatters): Quantity | null {
  const { medianLatencyMs, medianDownMbps, stallCount, gradeShares } = test.surveySummary;
  const { lostProbeCount, probeCount } = test.surveySummary;
  const canShowMedian = lostProbeCount <= probeCount * MAX_LOSS_RATIO_FOR_MEDIAN;
  if (canShowMedian && test.type === 'room' && medianLatencyMs !== null) {
    return formatters.formatLatency(medianLatencyMs);
  }
  if (canShowMedian && medianDownMbps !== null) return formatters.formatSpeed(medianDownMbps);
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
