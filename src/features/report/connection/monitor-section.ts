import {
  describeOutageTotals,
  OUTAGE_CAUSE_LABELS,
} from '@/components/domain/analysis/monitor-presentation';
import type { Formatters } from '@/modules/format/formatters';
import { readEventsInSlices } from '@/modules/history/event-files';
import { hasMergedPeriods, listUnmergedPeriods } from '@/modules/history/unmerged-periods';
import type { DegradedPeriod, OutageCause, Period } from '@/modules/model/monitor-summary';
import type { MonitorSurvey } from '@/modules/model/test-record';

import { renderBlock, renderCaption, renderHeading, renderSubheading } from '../document/blocks';
import type { HtmlContent } from '../document/html';
import { type Column, renderTable } from '../document/table';
import type { ReportContext } from '../report-content';
import { renderTimelineChart } from './timeline-chart';

const ROUTER_STATUS_LABELS: Record<OutageCause, string> = {
  wifi: 'Not reached',
  beyondRouter: 'Answered',
  captivePortal: '–',
  unknown: 'Unknown',
};

function listPeriodColumns(formatters: Formatters): Column<Period>[] {
  const { formatShortDate, formatTimeWithSeconds, formatDuration, formatInteger } = formatters;
  return [
    {
      label: 'Start',
      renderCell: ({ startTimestamp }) =>
        `${formatShortDate(startTimestamp)}, ${formatTimeWithSeconds(startTimestamp)}`,
    },
    {
      label: 'Length',
      renderCell: ({ durationMs, count }) =>
        count === 1
          ? formatDuration(durationMs)
          : `${formatDuration(durationMs)} in ${formatInteger(count)} parts`,
    },
  ];
}

/** One monitor's timelines, outages, slow periods and unmonitored time. */
export async function renderMonitorSection(
  context: ReportContext,
  test: MonitorSurvey,
): Promise<HtmlContent> {
  const { formatters, services, timeSlicer } = context;
  const events = hasMergedPeriods(test)
    ? await readEventsInSlices(services.fileStore, test.id, timeSlicer)
    : [];
  await timeSlicer.yieldIfDue();
  const periods = listUnmergedPeriods(test, events);
  const totals =
    test.monitorSummary.monitoredDurationMs === 0
      ? 'No time monitored'
      : describeOutageTotals(formatters, periods);
  const periodColumns = listPeriodColumns(formatters);
  const causeColumn: Column<DegradedPeriod> = {
    label: 'Cause',
    renderCell: ({ cause }) => OUTAGE_CAUSE_LABELS[cause],
  };

  return [
    renderBlock(
      renderHeading(`${formatters.formatDateTime(test.startedAt)} · ${totals}`),
      renderTimelineChart(formatters, periods, test.networkType === 'wifi'),
      test.monitorSummary.wasBatteryLow && renderCaption('Finished early on a low battery.'),
    ),
    await renderTable(context, {
      heading: renderSubheading('Drops'),
      items: periods.outages,
      columns: [
        ...periodColumns,
        { label: 'Router', renderCell: ({ cause }) => ROUTER_STATUS_LABELS[cause] },
        causeColumn,
      ],
    }),
    await renderTable(context, {
      heading: renderSubheading('Slow periods'),
      items: periods.slowPeriods,
      columns: [...periodColumns, { ...causeColumn, width: 2 }],
    }),
    await renderTable(context, {
      heading: renderSubheading('Not monitored'),
      items: periods.unmonitoredPeriods,
      columns: [
        ...periodColumns,
        { label: 'Counts as', width: 2, renderCell: () => 'Neither online nor offline' },
      ],
    }),
  ];
}
