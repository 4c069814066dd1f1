import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { readEvents } from '@/modules/history/event-files';
import { hasMissingEvents } from '@/modules/history/missing-events';
import { getSurveyPoints } from '@/modules/model/current-points';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import type { Floor } from '@/modules/model/site';
import type { FloorPlanSurvey } from '@/modules/model/test-record';

import { useServices, useStores } from './app-context';
import { useFinishedTests } from './use-finished-tests';

/** Returns null when the survey's floor was deleted. */
export function useSurveyFloor({ floorId }: FloorPlanSurvey): Floor | null {
  const { siteStore } = useStores();
  return useStore(siteStore, ({ floors }) => floors.find(({ id }) => id === floorId) ?? null);
}

/** Returns null without a survey, while its points load, and when any of them cannot be read. */
export function useSurveyPoints(test: FloorPlanSurvey | null): readonly MeasurementPoint[] | null {
  const { fileStore } = useServices();
  const { data } = useQuery({
    queryKey: ['surveyPoints', test?.id, test?.updatedAt],
    queryFn: async () => {
      if (test === null) return null;
      const events = await readEvents(fileStore, test.id);
      return hasMissingEvents(test, events) ? null : getSurveyPoints(test, events);
    },
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? null;
}

/** The floor's finished surveys, newest first. */
export function useSurveysOfFloor(floorId: string | undefined): FloorPlanSurvey[] {
  return useFinishedTests()
    .filter((test) => test.type === 'floorPlan')
    .filter((survey) => survey.floorId === floorId);
}
