import { type ReactElement, useState } from 'react';

import { describeComparison } from '@/components/domain/analysis/comparison-presentation';
import { ChangePlan, PointChangeList } from '@/components/domain/floor-plan/change-plan';
import { describeFloorConclusion } from '@/components/domain/floor-plan/floor-conclusion-presentation';
import { HeatMapLegend } from '@/components/domain/floor-plan/heat-map-legend';
import { PlanView } from '@/components/domain/floor-plan/plan-view';
import { PointList } from '@/components/domain/floor-plan/point-list';
import { useFloorResult, useHeatMapContent } from '@/components/domain/floor-plan/use-floor-result';
import type { LoadedTest } from '@/components/domain/test-loader';
import { ListCard } from '@/components/ui/card';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import type { HeatMapMetric } from '@/modules/analysis/heat-map/heat-map-bands';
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
  const [layer, setLayer] = useState<PlanLayer>('download');
  const result = useFloorResult({ test, events });
  const { points, conclusion } = result;
  const comparison = useFloorChange({ test, events }, points);
  const metric = layer === 'change' ? 'download' : layer;
  const heatMapContent = useHeatMapContent(result, metric);
  const changes = layer === 'change' ? comparison?.pointChanges : undefined;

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
        />
      )}
      {comparison && <ComparisonLink comparison={comparison} />}
      {changes ? <PointChangeList changes={changes} /> : <PointList points={points} />}
    </>
  );
}
