import { type ReactElement, useMemo } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { PagedListCard } from '@/components/ui/paged-list-card';
import { Section } from '@/components/ui/section';
import { useFormatters } from '@/hooks/app-context';
import { useSurveyFloor } from '@/hooks/use-floor-survey';
import type { PointChange } from '@/modules/analysis/comparison/floor-comparison';
import type { FloorPlanSurvey } from '@/modules/model/test-record';

import { BandLayer } from './heat-map-layer';
import { BandLegend } from './heat-map-legend';
import { PlanView } from './plan-view';
import {
  describeChangeMap,
  CHANGE_COLORS,
  CHANGE_BANDS,
  formatDownloadChange,
  listChangeSamples,
} from './point-change-presentation';
import { describePointReading, getPointTitle } from './point-presentation';
import { OUTCOME_PRESENTATIONS } from '../analysis/comparison-presentation';

type ChangePlanProps = { laterTest: FloorPlanSurvey; changes: readonly PointChange[] };

export function ChangePlan({ laterTest, changes }: ChangePlanProps): ReactElement | null {
  const formatters = useFormatters();
  const floor = useSurveyFloor(laterTest);
  const samples = useMemo(() => listChangeSamples(changes), [changes]);
  if (changes.length === 0) return null;

  const { aspectRatio, routerPosition } = laterTest.floorPlanSummary;
  const textsByPoint = new Map(
    changes.map((change) => [change.after, formatDownloadChange(formatters, change)]),
  );

  return (
    <PlanView
      aspectRatio={aspectRatio}
      image={floor?.image ?? null}
      routerPosition={routerPosition}
      points={[...textsByPoint.keys()]}
      getPointText={(point) => textsByPoint.get(point) ?? null}
      renderOverlay={(size) => (
        <BandLayer
          samples={samples}
          bandColors={CHANGE_COLORS}
          aspectRatio={aspectRatio}
          {...size}
        />
      )}
      legend={<BandLegend entries={CHANGE_BANDS} caption={describeChangeMap(formatters)} />}
    />
  );
}

export function PointChangeList({
  changes,
}: {
  changes: readonly PointChange[];
}): ReactElement | null {
  const formatters = useFormatters();
  if (changes.length === 0) return null;

  return (
    <Section title="Point by point">
      <PagedListCard
        items={changes}
        renderRow={({ before, after, outcome }) => (
          <ListRow
            key={after.pointNumber}
            title={getPointTitle(after)}
            value={OUTCOME_PRESENTATIONS[outcome].label}
            subtitle={`Before: ${describePointReading(formatters, before)}\nAfter: ${describePointReading(formatters, after)}`}
          />
        )}
      />
    </Section>
  );
}
