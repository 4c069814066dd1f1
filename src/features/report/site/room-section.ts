import { OUTCOME_PRESENTATIONS } from '@/components/domain/analysis/comparison-presentation';
import { GRADE_PRESENTATIONS } from '@/components/domain/grade-presentation';
import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import { lightTheme } from '@/components/ui/theme';
import { findPreviousSurvey, type RankedSpot } from '@/modules/analysis/assessment/spots';
import {
  compareRunsInSteps,
  type ComparisonOutcome,
} from '@/modules/analysis/comparison/comparison';
import { getConnectionTotals } from '@/modules/analysis/outages/connection-totals';
import type { Formatters } from '@/modules/format/formatters';
import { formatReplyLatency } from '@/modules/format/reply-latency';
import { getTestGrade } from '@/modules/history/test-grade';
import type { TransferDirection } from '@/modules/model/speed-result';
import { getMedianSpeed } from '@/modules/model/survey-summary';
import type { RoomSurvey, Test } from '@/modules/model/test-record';

import { readCompleteEvents } from '../complete-events';
import { renderHeading } from '../document/blocks';
import { html, type Html, type HtmlContent } from '../document/html';
import { renderTable } from '../document/table';
import type { ReportContext } from '../report-content';

type RoomChange = { before: RoomSurvey; after: RoomSurvey; outcome: ComparisonOutcome };

function formatRoomSpeed(
  { formatSpeed }: Formatters,
  test: RoomSurvey,
  direction: TransferDirection,
): string {
  const { value, isLowerBound } = getMedianSpeed(test.surveySummary, direction);
  return value === null ? 'Not measured' : formatSpeed(value, isLowerBound).text;
}

function renderVerdict(test: RoomSurvey): HtmlContent {
  const grade = getTestGrade(test);
  if (grade === null) return 'No verdict';
  return html`<b style="color: ${lightTheme.tones[grade].text}"
    >${GRADE_PRESENTATIONS[grade].label}</b
  >`;
}

function renderWithDetails(text: string, details: readonly (string | false)[]): Html {
  return html`${text}
    <p class="secondary">${details.filter(Boolean).join(' · ')}</p>`;
}

/** Compares each room that was surveyed more than once with its previous survey. */
export async function listRoomChanges(
  context: ReportContext,
  spots: readonly RankedSpot[],
  siteTests: readonly Test[],
): Promise<RoomChange[]> {
  const changes: RoomChange[] = [];
  for (const { test: after } of spots) {
    await context.timeSlicer.yieldIfDue();
    const before = findPreviousSurvey(after, siteTests);
    if (before?.type !== 'room') continue;

    const steps = compareRunsInSteps(
      { test: before, events: await readCompleteEvents(context, before) },
      { test: after, events: await readCompleteEvents(context, after) },
    );
    const { outcome } = await context.timeSlicer.runSteps(steps);
    changes.push({ before, after, outcome });
  }
  return changes;
}

export function renderRoomTable(
  context: ReportContext,
  spots: readonly RankedSpot[],
): Promise<Html | null> {
  const { formatters } = context;
  return renderTable(context, {
    heading: renderHeading('Rooms, best first'),
    items: spots,
    columns: [
      { label: 'No.', width: 0.3, renderCell: ({ rank }) => rank ?? '–' },
      {
        label: 'Room',
        width: 2.2,
        renderCell: ({ test }) =>
          renderWithDetails(test.roomSummary.spotName, [
            formatters.formatDate(test.startedAt),
            test.networkType !== 'wifi' && NETWORK_PRESENTATIONS[test.networkType].label,
            test.isReferenceMeasurement && 'Beside the router',
            test.roomSummary.wasWifiLost && 'Wi-Fi lost here',
          ]),
      },
      {
        label: 'Download',
        renderCell: ({ test }) => formatRoomSpeed(formatters, test, 'download'),
      },
      { label: 'Upload', renderCell: ({ test }) => formatRoomSpeed(formatters, test, 'upload') },
      {
        label: 'Latency',
        width: 0.65,
        renderCell: ({ test }) =>
          formatReplyLatency(formatters, test.surveySummary.medianLatencyMs).text,
      },
      {
        label: 'No reply',
        width: 0.65,
        renderCell: ({ test }) =>
          formatters.formatPercent(getConnectionTotals(test.surveySummary).lossRatio),
      },
      { label: 'Verdict', width: 0.8, renderCell: ({ test }) => renderVerdict(test) },
    ],
  });
}

export function renderRoomChangeTable(
  context: ReportContext,
  changes: readonly RoomChange[],
): Promise<Html | null> {
  const { formatters } = context;
  const renderResult = (test: RoomSurvey): Html =>
    renderWithDetails(
      `${formatRoomSpeed(formatters, test, 'download')} · ${formatReplyLatency(formatters, test.surveySummary.medianLatencyMs).text}`,
      [formatters.formatDateTime(test.startedAt)],
    );

  return renderTable(context, {
    heading: renderHeading('Rooms: download and latency, before and after'),
    items: changes,
    columns: [
      { label: 'Room', renderCell: ({ after }) => after.roomSummary.spotName },
      { label: 'Before', renderCell: ({ before }) => renderResult(before) },
      { label: 'After', renderCell: ({ after }) => renderResult(after) },
      { label: 'Change', renderCell: ({ outcome }) => OUTCOME_PRESENTATIONS[outcome].label },
    ],
  });
}
