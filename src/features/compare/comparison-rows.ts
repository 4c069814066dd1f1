import { type ComparisonRow, listMetricRows } from '@/components/domain/analysis/metric-rows';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import type { Formatters } from '@/modules/format/formatters';
import { formatWindowLatency } from '@/modules/format/reply-latency';
import { sumPeriods } from '@/modules/model/monitor-summary';
import type { MonitorSurvey, RoomSurvey, RouteSurvey } from '@/modules/model/test-record';

type TextsByLabel = Record<string, string | null>;

function formatRoomDetails(
  formatters: Formatters,
  { roomSummary: room }: RoomSurvey,
): TextsByLabel {
  const { medianRouterRttMs } = room;
  return {
    Best: formatWindowLatency(formatters, room.bestGrade, room.bestLatencyMs).text,
    Worst: formatWindowLatency(formatters, room.worstGrade, room.worstLatencyMs).text,
    Router: medianRouterRttMs === null ? null : formatters.formatLatency(medianRouterRttMs).text,
  };
}

function formatRouteDetails(formatters: Formatters, { surveySummary }: RouteSurvey): TextsByLabel {
  return { 'Whole distance': formatters.formatDistance(surveySummary.distanceM).text };
}

function formatMonitorDetails(
  formatters: Formatters,
  { monitorSummary }: MonitorSurvey,
): TextsByLabel {
  return {
    Drops: formatters.formatInteger(sumPeriods(monitorSummary.outages).count),
    Monitored: formatters.formatDuration(monitorSummary.monitoredDurationMs),
  };
}

function pairTexts(beforeTexts: TextsByLabel, afterTexts: TextsByLabel): ComparisonRow[] {
  return Object.entries(beforeTexts).map(([label, before]) => ({
    label,
    before,
    after: afterTexts[label] ?? null,
  }));
}

function listDetailRows(
  formatters: Formatters,
  { kind, before, after }: Comparison,
): ComparisonRow[] {
  switch (kind) {
    case 'speed':
    case 'floor':
      return [];
    case 'room':
      return pairTexts(formatRoomDetails(formatters, before), formatRoomDetails(formatters, after));
    case 'monitor':
      return pairTexts(
        formatMonitorDetails(formatters, before),
        formatMonitorDetails(formatters, after),
      );
    case 'route':
      return pairTexts(
        formatRouteDetails(formatters, before),
        formatRouteDetails(formatters, after),
      );
  }
}

/** Returns the compared metrics, connection first, and then details. Speed tests' speeds have a card. */
export function listComparisonRows(
  formatters: Formatters,
  comparison: Comparison,
): ComparisonRow[] {
  const metrics = comparison.metrics.filter(
    ({ metric }) => comparison.kind !== 'speed' || !['download', 'upload'].includes(metric),
  );
  const detailRows = listDetailRows(formatters, comparison);
  return [
    ...listMetricRows(formatters, metrics),
    ...detailRows.filter(({ before, after }) => before || after),
  ];
}
