import { formatOutageCount } from '@/components/domain/analysis/monitor-presentation';
import { describeSurveyConclusion } from '@/components/domain/analysis/survey-conclusion';
import { formatTypicalValue } from '@/components/domain/trends/trend-metric-presentation';
import {
  describeOfflineTime,
  describeTrendConclusion,
  describeTrendScope,
  summarizeTrends,
} from '@/components/domain/trends/trend-presentation';
import {
  type ContractedSpeeds,
  getApplicableContractedSpeeds,
} from '@/modules/analysis/trends/contracted-speeds';
import type { TrendPeriod } from '@/modules/analysis/trends/local-time';
import { concludeTrends } from '@/modules/analysis/trends/trend-conclusion';
import { listSpeedPoints } from '@/modules/analysis/trends/trend-points';
import {
  calculateTrends,
  type OutageTotals,
  sumOutages,
  type Trends,
} from '@/modules/analysis/trends/trends';
import type { Formatters } from '@/modules/format/formatters';
import { sumPeriods } from '@/modules/model/monitor-summary';
import type { MonitorSurvey } from '@/modules/model/test-record';
import type { SiteGroup } from '@/modules/sites/site-groups';

import type { Figure, ReportConclusion } from '../document/blocks';
import type { HtmlContent } from '../document/html';
import type { ReportContent, ReportContext } from '../report-content';
import { renderMonitorSection } from './monitor-section';
import { renderSpeedChart } from './speed-chart';
import { renderSpeedTable } from './speed-table';

const MONITOR_METHOD =
  'Every 2 seconds, the phone timed a reply from a server on the internet and, on Wi-Fi, from the router. A drop is a run of unanswered checks, confirmed against a second server region. One lost check is not a drop. A drop is “beyond your router” only when the router kept answering. Pauses count as neither online nor offline.';
const SPEED_METHOD =
  'Speeds are TCP transfers between the phone and an iperf3 server on the internet. A typical speed is the middle one of the period. A test without a connection counts as zero, and a failure that the server may have caused has no speed. Times of day are compared on the same server. An “at least” speed never counts as below the plan. The plan is the one that the author entered.';

function listOutageFigures({ formatDuration }: Formatters, totals: OutageTotals): Figure[] {
  if (totals.monitoredDurationMs === 0) return [{ label: 'Monitored', value: 'No time' }];
  return [
    { label: 'Monitored', value: formatDuration(totals.monitoredDurationMs) },
    { label: 'Offline', value: formatDuration(totals.durationMs) },
  ];
}

function listContractFigures(
  { formatNominalSpeed }: Formatters,
  { download, upload }: ContractedSpeeds,
): Figure[] {
  if (download === null && upload === null) return [];
  const values = [download, upload].map((mbps) =>
    mbps === null ? '–' : formatNominalSpeed(mbps).value,
  );
  return [{ label: 'Plan', value: values.join('/'), unit: formatNominalSpeed(0).unit }];
}

function describeUnmonitoredTime(
  { formatDuration }: Formatters,
  monitors: readonly MonitorSurvey[],
): string {
  if (monitors.length === 0) return 'No monitor ran, so this report says nothing about drops.';
  const { durationMs } = sumPeriods(
    monitors.flatMap((test) => test.monitorSummary.unmonitoredPeriods),
  );
  const gaps =
    durationMs > 0 ? `, which leaves out ${formatDuration(durationMs)} of pauses and gaps` : '';
  return `Drops are known only for the monitored time${gaps}.`;
}

/** The screen's conclusion, with the outages that it does not mention. */
function describeTrends(formatters: Formatters, trends: Trends): ReportConclusion {
  const conclusion = concludeTrends(trends);
  const { evidence } = describeTrendConclusion(formatters, trends, conclusion);
  const offlineTime =
    conclusion.code !== 'outages' && describeOfflineTime(formatters, trends.outageTotals);
  return {
    tone: conclusion.grade ?? 'none',
    title: summarizeTrends(formatters, trends, conclusion),
    evidence: offlineTime
      ? `${evidence} ${formatOutageCount(formatters, trends.outageTotals.count)}: ${offlineTime}.`
      : evidence,
  };
}

export async function buildTrendsReport(
  context: ReportContext,
  group: SiteGroup,
  period: TrendPeriod,
): Promise<ReportContent> {
  const { formatters, services, timeSlicer } = context;
  const trends = calculateTrends(group, period, services.clock.getWallTimeMs());
  const { monitors, points, contractedSpeeds } = trends;
  const [leadingChart, ...otherCharts] = await timeSlicer.mapItems(
    [
      { metric: 'download', axis: 'timeOfDay' },
      { metric: 'download', axis: 'date' },
      { metric: 'upload', axis: 'date' },
    ] as const,
    (chart) => renderSpeedChart(formatters, trends, chart),
  );
  const monitorSections: HtmlContent[] = [];
  for (const monitor of monitors) {
    monitorSections.push(await renderMonitorSection(context, monitor));
    context.onProgress(monitorSections.length / monitors.length);
  }
  const testIds = new Set([
    ...[...points.download, ...points.upload].map(({ testId }) => testId),
    ...monitors.map(({ id }) => id),
  ]);

  return {
    tests: group.tests.filter(({ id }) => testIds.has(id)),
    conclusion: describeTrends(formatters, trends),
    figures: [
      ...listOutageFigures(formatters, trends.outageTotals),
      ...listContractFigures(formatters, contractedSpeeds),
      { label: 'Typical download', ...formatTypicalValue(formatters, trends, 'download') },
    ],
    caveats: [
      describeTrendScope(formatters, trends),
      describeUnmonitoredTime(formatters, monitors),
    ],
    sections: [
      leadingChart,
      monitorSections,
      otherCharts,
      await renderSpeedTable(context, points, contractedSpeeds),
    ],
    methodParagraphs: [
      monitors.length > 0 && MONITOR_METHOD,
      trends.speedTestCount > 0 && SPEED_METHOD,
    ],
  };
}

export async function buildMonitorReport(
  context: ReportContext,
  group: SiteGroup,
  test: MonitorSurvey,
): Promise<ReportContent> {
  const { formatters } = context;
  const { availabilityRatio, speedSamples } = test.monitorSummary;
  const points = {
    download: listSpeedPoints(test, 'download'),
    upload: listSpeedPoints(test, 'upload'),
  };
  const hasSpeeds = points.download.length > 0;
  const contractedSpeeds = getApplicableContractedSpeeds(test, group);

  return {
    tests: [test],
    conclusion: describeSurveyConclusion(formatters, test),
    figures: [
      ...listOutageFigures(formatters, sumOutages([test])),
      { label: 'Online', ...formatters.formatAvailability(availabilityRatio) },
      { label: 'Typical latency', ...formatters.formatLatency(test.surveySummary.medianLatencyMs) },
    ],
    caveats: [
      describeUnmonitoredTime(formatters, [test]),
      points.download.length < speedSamples.length &&
        'Speed samples are left out where the server was local or gave no result.',
      hasSpeeds && test.networkType === 'wifi' && 'Wi-Fi may limit the speeds.',
    ],
    sections: [
      await renderMonitorSection(context, test),
      await renderSpeedTable(context, points, contractedSpeeds),
    ],
    methodParagraphs: [MONITOR_METHOD, hasSpeeds && SPEED_METHOD],
  };
}
