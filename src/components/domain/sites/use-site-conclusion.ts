import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ConclusionPresentation } from '@/components/ui/conclusion-banner';
import { useFormatters, useStores } from '@/hooks/app-context';
import { concludeSite, type SiteConclusion } from '@/modules/analysis/assessment/site-conclusion';
import type { SiteGroup } from '@/modules/sites/site-groups';
import { listSurveyedFloors, type SurveyedFloor } from '@/modules/sites/surveyed-floors';

import { describeSpotsConclusion } from './site-conclusion-presentation';
import { useFloorConclusion } from '../floor-plan/use-floor-conclusion';

type SiteOverview = {
  floors: SurveyedFloor[];
  conclusion: SiteConclusion | null;
  /** Also null while a floor's points are loading. */
  presentation: ConclusionPresentation | null;
};

export function useSiteConclusion(group: SiteGroup): SiteOverview {
  const formatters = useFormatters();
  const allFloors = useStore(useStores().siteStore, (state) => state.floors);
  const floors = useMemo(() => listSurveyedFloors(group, allFloors), [group, allFloors]);
  const conclusion = useMemo(() => concludeSite(group.tests, floors), [group, floors]);
  const floorPresentation = useFloorConclusion(
    conclusion?.kind === 'floor' ? conclusion.test : null,
  );

  function describeConclusion(): ConclusionPresentation | null {
    if (conclusion === null) return null;
    if (conclusion.kind !== 'floor') return describeSpotsConclusion(formatters, conclusion);
    if (floorPresentation === null || floors.length === 1) return floorPresentation;
    return {
      ...floorPresentation,
      evidence: `${conclusion.floorName}: ${floorPresentation.evidence}`,
    };
  }

  return { floors, conclusion, presentation: describeConclusion() };
}
