import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';

import { describeComparison } from '@/components/domain/analysis/comparison-presentation';
import { ChangePlan, PointChangeList } from '@/components/domain/floor-plan/change-plan';
import { describeFloorConclusion } from '@/components/domain/floor-plan/floor-conclusion-presentation';
import { HeatMapLegend } from '@/components/domain/floor-plan/heat-map-legend';
import { findPressedMarker, getMarkerPosition } from '@/components/domain/floor-plan/plan-geometry';
import { PlanView } from '@/components/domain/floor-plan/plan-view';
import { PointLabelDialog } from '@/components/domain/floor-plan/point-label-dialog';
import { PointList } from '@/components/domain/floor-plan/point-list';
import { PointSheet } from '@/components/domain/floor-plan/point-sheet';
import { useFloorResult, useHeatMapContent } from '@/components/domain/floor-plan/use-floor-result';
import type { LoadedTest } from '@/components/domain/test-loader';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useFormatters, useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCanEditRecord } from '@/hooks/use-can-edit-record';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import type { HeatMapMetric } from '@/modules/analysis/heat-map/heat-map-bands';
import type { PlanSize } from '@/modules/analysis/heat-map/plan-geometry';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import type { PlanPosition } from '@/modules/model/site';
import type { FloorPlanSurvey } from '@/modules/model/test-record';

import { useFloorChange } from './use-floor-change';

type PlanLayer = HeatMapMetric | 'change';

const LAYER_OPTIONS: { value: PlanLayer; label: string }[] = [
  { value: 'download', label: 'Download' },
  { value: 'upload', label: 'Upload' },
  { value: 'latency', label: 'Latency' },
  { value: 'change', label: 'Change' },
];

function ComparisonLink({ comparison }: { comparison: Comparison }): ReactElement {
  const navigation = useAppNavigation();
  const { icon, tone, title, evidence } = describeComparison(useFormatters(), comparison);
  const { before, after } = comparison;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={evidence}
        onPress={() => navigation.navigate('Comparison', { testIds: [before.id, after.id] })}
      />
    </ListCard>
  );
}

export function FloorPlanDetail({ test, events }: LoadedTest<FloorPlanSurvey>): ReactElement {
  const formatters = useFormatters();
  const { labelPoint } = useStores().historyStore.getState();
  const canEdit = useCanEditRecord(test);
  const [inspectedPoint, setInspectedPoint] = useState<MeasurementPoint | null>(null);
  const [pointToLabel, setPointToLabel] = useState<MeasurementPoint | null>(null);
  const [layer, setLayer] = useState<PlanLayer>('download');
  const result = useFloorResult({ test, events });
  const { points, conclusion } = result;
  const comparison = useFloorChange({ test, events }, points);
  const metric = layer === 'change' ? 'download' : layer;
  const heatMapContent = useHeatMapContent(result, metric);
  const changes = layer === 'change' ? comparison?.pointChanges : undefined;
  const unnamedWeakPoint =
    conclusion?.problem && conclusion.areaLabel === null ? conclusion.weakestPoint : null;

  function inspectPointAt(position: PlanPosition, zoomedSize: PlanSize): void {
    const markers = points.map((point) => ({
      point,
      position: getMarkerPosition(point.position, test.floorPlanSummary.routerPosition, zoomedSize),
    }));
    setInspectedPoint(findPressedMarker(markers, position, zoomedSize)?.point ?? null);
  }

  function openLabelDialog(point: MeasurementPoint): void {
    setInspectedPoint(null);
    setPointToLabel(point);
  }

  return (
    <>
      {conclusion && <ConclusionBanner {...describeFloorConclusion(formatters, conclusion)} />}
      <SegmentedControl
        label="Heat map"
        options={LAYER_OPTIONS.filter(({ value }) => value !== 'change' || comparison !== null)}
        selectedValue={changes ? 'change' : metric}
        onChange={setLayer}
      />
      {changes ? (
        <ChangePlan laterTest={test} changes={changes} />
      ) : (
        <PlanView
          {...heatMapContent}
          aspectRatio={test.floorPlanSummary.aspectRatio}
          legend={<HeatMapLegend points={points} metric={metric} />}
          onPlanPress={inspectPointAt}
        />
      )}
      {canEdit && unnamedWeakPoint && (
        <Button
          variant="link"
          icon={Tag}
          label="Name the weakest spot"
          onPress={() => openLabelDialog(unnamedWeakPoint)}
        />
      )}
      {comparison && <ComparisonLink comparison={comparison} />}
      {changes && <PointChangeList changes={changes} />}
      {!changes && points.length > 0 && (
        <Section title="Points">
          <PointList points={points} onPointPress={setInspectedPoint} />
        </Section>
      )}
      {inspectedPoint && (
        <PointSheet point={inspectedPoint} points={points} onClose={() => setInspectedPoint(null)}>
          {canEdit && (
            <Button
              variant="secondary"
              icon={Tag}
              label="Label"
              onPress={() => openLabelDialog(inspectedPoint)}
            />
          )}
        </PointSheet>
      )}
      {pointToLabel && (
        <PointLabelDialog
          point={pointToLabel}
          onSave={(label) => labelPoint(test.id, pointToLabel.pointNumber, label)}
          onClose={() => setPointToLabel(null)}
        />
      )}
    </>
  );
}
