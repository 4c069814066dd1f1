import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isRouteSurvey, type RouteSurvey } from '@/modules/model/test-record';
import type { Trip } from '@/modules/trips/trip-record';
import { listTrips } from '@/modules/trips/trip-store';

import { useStores } from './app-context';
import { useFinishedTests } from './use-finished-tests';

export type TripLoad = {
  /** Newest first. Null until every walk and drive is loaded. */
  trips: Trip[] | null;
  loadedCount: number;
  totalCount: number;
  /** Walks and drives that `trips` lacks because their event file could not be read. */
  unreadableCount: number;
  retryLoad: () => void;
};

/** Loads the trips while the screen has focus. Leaving it stops the load and keeps its progress. */
export function useTrips(): TripLoad {
  const { tripStore } = useStores();
  const finishedTests = useFinishedTests();
  const routeSurveys = useMemo(() => finishedTests.filter(isRouteSurvey), [finishedTests]);
  // The array keeps its identity when only tests of other types change.
  const keepIdentity = useShallow((surveys: RouteSurvey[]) => surveys);
  const tests = keepIdentity(routeSurveys);
  const { recordsById, loadTrips } = useStore(tripStore);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      if (tests.length > 0) void loadTrips(controller.signal);
      return () => controller.abort();
    }, [loadTrips, tests]),
  );

  return useMemo(() => {
    const loadedCount = tests.filter(({ id }) => recordsById.has(id)).length;
    return {
      trips: loadedCount === tests.length ? listTrips(tests, recordsById) : null,
      loadedCount,
      totalCount: tests.length,
      unreadableCount: tests.filter(({ id }) => recordsById.get(id) === null).length,
      retryLoad: () => void loadTrips(),
    };
  }, [tests, recordsById, loadTrips]);
}
