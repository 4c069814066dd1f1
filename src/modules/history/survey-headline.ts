import { assessSurvey } from '@/modules/analysis/assessment/survey-assessment';
import { getConnectionTotals } from '@/modules/analysis/outages/connection-totals';
import { getTimeShares } from '@/modules/analysis/outages/time-shares';
import type { Formatters } from '@/modules/format/formatters';
import { pluralizeNoun } from '@/modules/format/number-formatters';
import { createQuantity, type Quantity } from '@/modules/format/number-formatters';
import { formatTimeShares } from '@/modules/format/time-share-texts';
import { gradeLatency } from '@/modules/grading/grade';
import type { SurveySummary } from '@/modules/model/survey-summary';
import type { SurveyTest } from '@/modules/model/test-record';

function formatStalls(summary: SurveySummary, { formatInteger }: Formatters): Quantity {
  const count = formatInteger(summary.stallCount ?? 0);
  if (summary.wasDataLimitReached || summary.hadVideoServiceError)
    return createQuantity(`${count}+`, 'stalls');
  return createQuantity(count, pluralizeNoun('stall', summary.stallCount ?? 0));
}

/** A median hides lost probes and slow periods, so it stands only for a room without either. */
function isMedianRepresentative(test: SurveyTest): boolean {
  const { lostProbeCount, medianLatencyMs } = test.surveySummary;
  if (test.type !== 'room' || lostProbeCount > 0 || medianLatencyMs === null) return false;
  return gradeLatency(medianLatencyMs) === assessSurvey(test).grade;
}

function formatResponsiveness(test: SurveyTest, formatters: Formatters): Quantity | null {
  const summary = test.surveySummary;
  if (isMedianRepresentative(test)) {
    return formatters.formatLatency(summary.medianLatencyMs);
  }
  const shares = getTimeShares(summary);
  return shares && createQuantity(formatTimeShares(formatters, shares).good, 'good');
}

/** Returns the figure behind the survey's conclusion, or null when it has none. */
export function getSurveyHeadline(test: SurveyTest, formatters: Formatters): Quantity | null {
  const { formatDuration, formatInteger, formatPercent, formatSpeed } = formatters;
  const summary = test.surveySummary;
  const totals = getConnectionTotals(summary);
  const formatLoss = (): Quantity => createQuantity(formatPercent(totals.lossRatio), 'no reply');
  const formatDownload = (): Quantity =>
    formatSpeed(summary.medianDownMbps, summary.isDownLowerBound);
  const formatSamples = (count: number | null, unit: string): Quantity =>
    createQuantity(
      `${formatInteger(count ?? 0)} of ${formatInteger(summary.speedSampleCount ?? 0)}`,
      unit,
    );

  const { finding } = assessSurvey(test);
  if (test.type === 'monitor' && (finding === 'outage' || finding === 'noProblem')) {
    const outageCount = totals.outageCount ?? 0;
    return createQuantity(formatInteger(outageCount), pluralizeNoun('drop', outageCount));
  }

  switch (finding) {
    case 'outage':
      return totals.outageCount === null
        ? formatLoss()
        : createQuantity(formatDuration(totals.outageDurationMs), 'offline');
    case 'loss':
      return formatLoss();
    case 'failedSpeedSamples':
      if (test.type === 'room') return createQuantity('Connection', 'lost');
      return formatSamples(summary.failedSpeedSampleCount, 'failed');
    case 'stalls':
      return formatStalls(summary, formatters);
    case 'lowDownload':
      return formatDownload();
    case 'lowUpload': {
      const { value, unit } = formatSpeed(summary.medianUpMbps, summary.isUpLowerBound);
      return createQuantity(value, `${unit} up`);
    }
    case 'delay':
      return formatResponsiveness(test, formatters);
    case 'dataLimit':
      return createQuantity('Data limit', 'reached');
    case 'speedUnmeasured':
      if (test.type === 'room')
        return summary.medianDownMbps === null
          ? createQuantity('Speed', 'unknown')
          : formatDownload();
      return summary.speedSampleCount
        ? formatSamples(summary.refusedSpeedSampleCount, 'refused')
        : createQuantity(formatDuration(summary.activeDurationMs), 'recorded');
    case 'streamUnmeasured':
      return createQuantity('No video', 'played');
    case 'streamInterrupted':
      return createQuantity('Partly', 'measured');
    case 'probesUnmeasured':
      return createQuantity(formatPercent(totals.unmeasuredRatio), 'not measured');
    case 'tooShort':
      return null;
    case 'noProblem':
      if (summary.medianDownMbps !== null) return formatDownload();
      if (summary.stallCount !== null) return formatStalls(summary, formatters);
      return formatResponsiveness(test, formatters);
  }
}
