import {
  formatTrendPoint,
  TREND_METRIC_PRESENTATIONS,
} from '@/components/domain/trends/trend-metric-presentation';
import { describeContractedShare } from '@/components/domain/trends/trend-presentation';
import type { ContractedSpeeds } from '@/modules/analysis/trends/contracted-speeds';
import type { TrendPoint } from '@/modules/analysis/trends/trend-points';
import type { TransferDirection } from '@/modules/model/speed-result';

import { renderHeading } from '../document/blocks';
import { html, type Html } from '../document/html';
import { type Column, renderTable } from '../document/table';
import type { ReportContext } from '../report-content';

/** One row for each test or sample, newest first. Its two directions have the same timestamp. */
export function renderSpeedTable(
  context: ReportContext,
  points: Record<TransferDirection, TrendPoint[]>,
  contractedSpeeds: ContractedSpeeds,
): Promise<Html | null> {
  const { formatters } = context;

  function createSpeedColumn(direction: TransferDirection): Column<number> {
    const pointsByTimestamp = new Map(points[direction].map((point) => [point.timestamp, point]));
    return {
      label: TREND_METRIC_PRESENTATIONS[direction].label,
      width: 1.6,
      renderCell: (timestamp) => {
        const point = pointsByTimestamp.get(timestamp);
        if (point === undefined) return 'Not measured';

        const speed = { value: point.value, isLowerBound: point.kind === 'lowerBound' };
        const share =
          point.kind !== 'failed' &&
          describeContractedShare(formatters, speed, contractedSpeeds[direction]);
        return [
          formatTrendPoint(formatters, direction, point),
          share && html`<span class="secondary"> · ${share}</span>`,
        ];
      },
    };
  }

  const timestamps = new Set(
    [...points.download, ...points.upload].map(({ timestamp }) => timestamp),
  );
  return renderTable(context, {
    heading: renderHeading('Speed tests'),
    items: [...timestamps].sort((first, second) => second - first),
    columns: [
      { label: 'Time', renderCell: formatters.formatDateTime },
      createSpeedColumn('download'),
      createSpeedColumn('upload'),
    ],
  });
}
