import type { TimelineRow } from '@/components/charts/status-timeline';
import { listInternetSpans, listWifiSpans } from '@/components/charts/status-timeline-geometry';
import type { TimeRange } from '@/components/charts/time-axis';
import type { ConclusionText } from '@/components/ui/conclusion-banner';
import { joinPhrases } from '@/lib/utils/text';
import type { SurveyFinding } from '@/modules/analysis/assessment/survey-assessment';
import type { Formatters } from '@/modules/format/formatters';
import {
  type MonitorPeriods,
  type MonitorSummary,
  OUTAGE_CAUSES,
  type OutageCause,
  sumPeriods,
} from '@/modules/model/monitor-summary';
import type { MonitorSurvey } from '@/modules/model/test-record';

export const OUTAGE_CAUSE_LABELS: Record<OutageCause, string> = {
  wifi: 'Wi-Fi or router',
  beyondRouter: 'Beyond your router',
  captivePortal: 'Sign-in page',
  unknown: 'Cause unknown',
};

export const OUTAGE_CAUSE_EVIDENCE: Record<OutageCause, string> = {
  wifi: 'Your router stopped answering too, or the phone left Wi-Fi.',
  beyondRouter: 'Your router kept answering, so your Wi-Fi was not the cause.',
  captivePortal: 'The network answered with its own page, as it does when it wants you to sign in.',
  unknown: 'Without steady answers from a router, Wayping can’t tell where the fault was.',
};

/** Follows a count or a time: "2 beyond your router". */
export const OUTAGE_CAUSE_PHRASES: Record<OutageCause, string> = {
  wifi: 'from your Wi-Fi or router',
  beyondRouter: 'beyond your router',
  captivePortal: 'from a sign-in page',
  unknown: 'of unknown cause',
};

export function formatOutageCount({ formatCount }: Formatters, count: number): string {
  return count === 0 ? 'No drops' : formatCount(count, 'drop');
}

/** "3 drops, 3 min 52 s offline". */
export function describeOutageTotals(
  formatters: Formatters,
  { outages }: Pick<MonitorPeriods, 'outages'>,
): string {
  const { count, durationMs } = sumPeriods(outages);
  const countText = formatOutageCount(formatters, count);
  return count === 0 ? countText : `${countText}, ${formatters.formatDuration(durationMs)} offline`;
}

export function describeOutageCauses(
  { formatInteger }: Formatters,
  { outageCountsByCause: counts }: MonitorSummary,
): string {
  const causes = OUTAGE_CAUSES.filter((cause) => counts[cause] > 0).sort(
    (first, second) => counts[second] - counts[first],
  );
  if (causes.length <= 1) return OUTAGE_CAUSE_EVIDENCE[causes[0] ?? 'unknown'];
  const parts = causes.map(
    (cause) => `${formatInteger(counts[cause])} ${OUTAGE_CAUSE_PHRASES[cause]}`,
  );
  return `The causes differed: ${joinPhrases(parts)}.`;
}

/** A gap in the speed samples does not weaken "No drops", which only the probes decide. */
const NO_OUTAGE_FINDINGS: readonly SurveyFinding[] = ['noProblem', 'dataLimit', 'speedUnmeasured'];

/** Returns null for a finding that a monitor words like any survey. */
export function describeMonitorFinding(
  formatters: Formatters,
  { monitorSummary, surveySummary }: MonitorSurvey,
  finding: SurveyFinding,
): ConclusionText | null {
  if (finding === 'outage') {
    return {
      title: describeOutageTotals(formatters, monitorSummary),
      evidence: describeOutageCauses(formatters, monitorSummary),
    };
  }
  if (!NO_OUTAGE_FINDINGS.includes(finding)) return null;

  const { formatDuration, formatLatency } = formatters;
  const slowDurationMs = sumPeriods(monitorSummary.slowPeriods).durationMs;
  return {
    title: `No drops in ${formatDuration(monitorSummary.monitoredDurationMs)}`,
    evidence:
      slowDurationMs > 0
        ? `The connection stayed up, but was slow for ${formatDuration(slowDurationMs)}.`
        : `The connection stayed up, and typically answered in ${formatLatency(surveySummary.medianLatencyMs).text}.`,
  };
}

export function createMonitorTimelineRows(
  periods: MonitorPeriods,
  range: TimeRange,
  isWifiMonitor: boolean,
): TimelineRow[] {
  const internetRow = { label: 'Internet', spans: listInternetSpans(periods), range };
  if (!isWifiMonitor) return [internetRow];
  return [{ label: 'Wi-Fi', spans: listWifiSpans(periods), range }, internetRow];
}
