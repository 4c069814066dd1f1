import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readEvents } from '@/modules/history/event-files';
import type { TestEvent } from '@/modules/model/test-event';

import { useServices } from './app-context';

/** Loads the events of a finished test. */
export function useTestEvents(testId: string): UseQueryResult<TestEvent[]> {
  const { fileStore } = useServices();
  return useQuery({
    queryKey: ['testEvents', testId],
    queryFn: () => readEvents(fileStore, testId),
    // The events never change, and a long survey is too large to keep after its screen closes.
    staleTime: Infinity,
    gcTime: 0,
  });
}
