import Move from 'lucide-react-native/icons/move';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import {
  formatAccessPoint,
  formatPointMetric,
  getPointTitle,
} from '@/components/domain/floor-plan/point-presentation';
import { FAILURE_PRESENTATIONS } from '@/components/domain/speed-result/failure-presentation';
import { Button, ButtonRow } from '@/components/ui/button';
import { Metric, MetricRow } from '@/components/ui/metric';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useFormatters } from '@/hooks/app-context';
import type { MeasurementPoint } from '@/modules/model/measurement-point';

import type { PlanEditor } from './use-plan-editor';

type PointSheetProps = { editor: PlanEditor; point: MeasurementPoint };

export function PointSheet({ editor, point }: PointSheetProps): ReactElement {
  const formatters = useFormatters();
  const { points, controls, setMode, leaveMode } = editor;
  const accessPoint = formatAccessPoint(point, points);

  function runControl(controlName: 'repeatPoint' | 'deletePoint'): void {
    leaveMode('inspect');
    controls?.[controlName](point.pointNumber);
  }

  return (
    <Sheet title={getPointTitle(point)} onClose={() => leaveMode('inspect')}>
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
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Move}
          label="Move"
          onPress={() => setMode({ kind: 'move', point })}
        />
        <Button
          variant="secondary"
          icon={Tag}
          label="Label"
          onPress={() => setMode({ kind: 'label', point })}
        />
        <Button
          variant="secondary"
          icon={RotateCw}
          label="Repeat"
          onPress={() => runControl('repeatPoint')}
        />
        <Button
          variant="secondary"
          icon={Trash}
          label="Delete"
          onPress={() => runControl('deletePoint')}
        />
      </ButtonRow>
    </Sheet>
  );
}
