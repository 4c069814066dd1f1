import type { ReactElement, ReactNode } from 'react';

import { Metric, MetricRow } from '@/components/ui/metric';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useFormatters } from '@/hooks/app-context';
import type { MeasurementPoint } from '@/modules/model/measurement-point';

import { formatAccessPoint, formatPointMetric, getPointTitle } from './point-presentation';
import { FAILURE_PRESENTATIONS } from '../speed-result/failure-presentation';

type PointSheetProps = {
  point: MeasurementPoint;
  /** All points of the survey, by which access points are numbered. */
  points: readonly MeasurementPoint[];
  /** Buttons, below the figures. */
  children: ReactNode;
  onClose: () => void;
};

export function PointSheet({ point, points, children, onClose }: PointSheetProps): ReactElement {
  const formatters = useFormatters();
  const accessPoint = formatAccessPoint(point, points);

  return (
    <Sheet title={getPointTitle(point)} onClose={onClose}>
      {point.failureReason !== null && (
        <Notice {...FAILURE_PRESENTATIONS[point.failureReason]} message={undefined} />
      )}
      <MetricRow>
        <Metric label="Download" quantity={formatPointMetric(formatters, point, 'download')} />
        <Metric label="Upload" quantity={formatPointMetric(formatters, point, 'upload')} />
      </MetricRow>
      <MetricRow>
        <Metric label="Latency" quantity={formatPointMetric(formatters, point, 'latency')} />
        <Metric label="Loss" quantity={{ value: formatters.formatPercent(point.lossRatio) }} />
        <Metric label="Router" quantity={formatters.formatLatency(point.routerRttMs)} />
        {accessPoint && <Metric label="Access point" quantity={accessPoint} />}
      </MetricRow>
      {children}
    </Sheet>
  );
}
