import { getReferenceTimestamp } from '@/components/charts/time-of-day-axis';
import type { ConclusionText } from '@/components/ui/conclusion-banner';
import { HOUR_MS } from '@/lib/utils/durations';
import type { ContractedSpeeds } from '@/modules/analysis/trends/contracted-speeds';
import {
  DAY_PART_HOURS,
  type DayPart,
  type TrendPeriod,
} from '@/modules/analysis/trends/local-time';
import type { MissingTestCounts, SpeedPattern } from '@/modules/analysis/trends/speed-pattern';
import type { TrendConclusion } from '@/modules/analysis/trends/trend-conclusion';
import type { OutageTotals, Trends } from '@/modules/analysis/trends/trends';
import { calculateContractedRatio } from '@/modules/analysis/trends/typical-speed';
import type { Formatters } from '@/modules/format/formatters';
import type { Measurement } from '@/modules/model/speed-result';

import { formatOutageCount } from '../analysis/monitor-presentation';

export const TREND_PERIOD_PRESENTATIONS: Record<TrendPeriod, { label: string; phrase: string }> = {
  week: { label: 'Week', phrase: 'the last 7 days' },
  month: { label: 'Month', phrase: 'the last 30 days' },
  year: { label: 'Year', phrase: 'the last year' },
};

const DAY_PART_LABELS: Record<DayPart, string> = {
  morning: 'Mornings',
  afternoon: 'Afternoons',
  evening: 'Evenings',
  night: 'Nights',
};

const WIFI_CAVEAT = 'Wi-Fi may be the limit: not every test ran beside the router.';
const SERVER_CAVEAT = 'All speeds come from one server, which can also be a limit.';

/** "39% of your plan" or "at least 39% of your plan". Null without a measured or a contracted speed. */
export function describeContractedShare(
  { formatPercent }: Formatters,
  { value, isLowerBound }: Measurement,
  contractedMbps: number | null,
): string | null {
  if (value === null || contractedMbps === null) return null;
  const percent = formatPercent(calculateContractedRatio(value, contractedMbps));
  return `${isLowerBound ? 'at least ' : ''}${percent} of your plan`;
}

/** "100 Mbit/s down, 20 Mbit/s up", or null without contracted speeds. */
export function describeContractedSpeeds(
  { formatNominalSpeed }: Formatters,
  { download, upload }: ContractedSpeeds,
): string | null {
  const parts = [
    download !== null && `${formatNominalSpeed(download).text} down`,
    upload !== null && `${formatNominalSpeed(upload).text} up`,
  ];
  return parts.filter(Boolean).join(', ') || null;
}

/** "11 drops in 16 h monitored". */
export function describeMonitoredTime(formatters: Formatters, totals: OutageTotals): string {
  if (totals.monitoredDurationMs === 0) return 'No time monitored';
  const countText = formatOutageCount(formatters, totals.count);
  return `${countText} in ${formatters.formatDuration(totals.monitoredDurationMs)} monitored`;
}

/** "14 min 6 s offline, 9 of 11 beyond your router", or null without an outage. */
export function describeOfflineTime(
  { formatDuration, formatInteger }: Formatters,
  { count, durationMs, beyondRouterCount }: OutageTotals,
): string | null {
  if (count === 0) return null;
  const offline = `${formatDuration(durationMs)} offline`;
  if (beyondRouterCount === 0) return offline;
  return `${offline}, ${formatInteger(beyondRouterCount)} of ${formatInteger(count)} beyond your router`;
}

export function describeMissingTests(formatters: Formatters, counts: MissingTestCounts): string {
  const needs = [
    counts.evening > 0 &&
      `${formatters.formatCount(counts.evening, 'more speed test')} ${describeHours(formatters, 'evening')}`,
    counts.other > 0 &&
      (counts.evening > 0
        ? `${formatters.formatInteger(counts.other)} at other times`
        : `${formatters.formatCount(counts.other, 'more speed test')} outside the evening`),
  ];
  return `To see whether evenings are slower, run ${needs.filter(Boolean).join(' and ')}, with the same server and on two days or more.`;
}

function describeHours({ formatTime }: Formatters, dayPart: DayPart): string {
  const { startHour, endHour } = DAY_PART_HOURS[dayPart];
  const formatHour = (hour: number): string => formatTime(getReferenceTimestamp(hour * HOUR_MS));
  return `from ${formatHour(startHour)} to ${formatHour(endHour)}`;
}

export function describePattern(
  formatters: Formatters,
  { dayPart, speed, otherSpeed }: SpeedPattern,
  contractedMbps: number | null,
): ConclusionText {
  const { formatSpeed, formatPercent } = formatters;
  const comparison =
    contractedMbps === null
      ? `are ${speed.isLowerBound || otherSpeed.isLowerBound ? 'at least ' : ''}${formatPercent(1 - speed.maxValue / otherSpeed.value)} slower`
      : `get ${describeContractedShare(formatters, speed, contractedMbps)}`;
  const otherText = formatSpeed(otherSpeed.value, otherSpeed.isLowerBound).text;
  return {
    title: `${DAY_PART_LABELS[dayPart]} ${comparison}`,
    evidence: `Typically ${formatSpeed(speed.value).text} ${describeHours(formatters, dayPart)}, and ${otherText} at other times.`,
  };
}

function describeTypicalSpeed(
  formatters: Formatters,
  trends: Trends,
  { direction, speed, grade }: Extract<TrendConclusion, { code: 'typicalSpeed' }>,
): ConclusionText {
  const subject = direction === 'download' ? 'Downloads' : 'Uploads';
  const speedText = formatters.formatSpeed(speed.value, speed.isLowerBound).text;
  const tests = `${formatters.formatCount(trends.conclusivePoints[direction].length, 'test')} in ${TREND_PERIOD_PRESENTATIONS[trends.period].phrase}`;
  const contractedMbps = trends.contractedSpeeds[direction];
  if (contractedMbps === null || grade === null) {
    return {
      title: `${subject} reach ${speedText}`,
      evidence: `That is typical of ${tests}${speed.isLowerBound ? ', and the connection may be faster' : ''}.`,
    };
  }
  return {
    title: `${subject} get ${describeContractedShare(formatters, speed, contractedMbps)}`,
    evidence: `Typically ${speedText} of ${formatters.formatNominalSpeed(contractedMbps).text}, over ${tests}.`,
  };
}

export function describeTrendConclusion(
  formatters: Formatters,
  trends: Trends,
  conclusion: TrendConclusion,
): ConclusionText {
  const { outageTotals, failedTestCount, speedTestCount, missingTestCounts } = trends;
  switch (conclusion.code) {
    case 'slowDayPart':
      return describePattern(formatters, conclusion.pattern, trends.contractedSpeeds.download);
    case 'typicalSpeed':
      return describeTypicalSpeed(formatters, trends, conclusion);
    case 'outages':
    case 'noOutages':
      return {
        title: describeMonitoredTime(formatters, outageTotals),
        evidence: `${describeOfflineTime(formatters, outageTotals) ?? 'The connection stayed online whenever it was monitored'}.`,
      };
    case 'failures':
      return {
        title: `${formatters.formatInteger(failedTestCount)} of ${formatters.formatCount(speedTestCount, 'speed test')} failed`,
        evidence:
          'The connection was lost or the server didn’t answer, and a monitor can tell which.',
      };
    case 'tooFewTests':
      return {
        title: 'Too few tests for a pattern',
        evidence:
          missingTestCounts === null ? '' : describeMissingTests(formatters, missingTestCounts),
      };
  }
}

/** The conclusion on one line, with the outages that it does not mention. */
export function summarizeTrends(
  formatters: Formatters,
  trends: Trends,
  conclusion: TrendConclusion,
): string {
  const { title } = describeTrendConclusion(formatters, trends, conclusion);
  const { count } = trends.outageTotals;
  if (count === 0 || conclusion.code === 'outages') return title;
  return `${title} · ${formatOutageCount(formatters, count)}`;
}

/** The caveat for a conclusion about speed, unless that speed is good or Wi-Fi is ruled out. */
export function describeWifiCaveat(
  trends: Trends,
  { code, grade }: TrendConclusion,
): string | null {
  const isAboutSpeed = code === 'slowDayPart' || code === 'typicalSpeed';
  return trends.mayBeWifiLimited && isAboutSpeed && grade !== 'good' ? WIFI_CAVEAT : null;
}

/** The period, and what was counted and left out. */
export function describeTrendScope(formatters: Formatters, trends: Trends): string {
  const { period, speedTestCount, failedTestCount, excludedTestCount, monitors } = trends;
  const sentences = [
    `${formatters.formatCount(speedTestCount, 'speed test')} and ${formatters.formatCount(monitors.length, 'monitor')} in ${TREND_PERIOD_PRESENTATIONS[period].phrase}.`,
    failedTestCount > 0 &&
      `${formatters.formatCount(failedTestCount, 'test')} failed. One without a connection counts as ${formatters.formatNominalSpeed(0).text}; one that may be the server’s fault has no speed.`,
    excludedTestCount > 0 &&
      `${formatters.formatCount(excludedTestCount, 'test')} left out: local, UDP, on another network, cancelled or turned away by the server.`,
    trends.mayBeWifiLimited && WIFI_CAVEAT,
    trends.mayBeServerLimited && SERVER_CAVEAT,
  ];
  return sentences.filter(Boolean).join(' ');
}
