import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { TestLoadingScreen } from '@/components/domain/test-loader';
import { useServices } from '@/hooks/app-context';
import { useTest } from '@/hooks/use-test';
import { compareRuns, type Comparison } from '@/modules/analysis/comparison/comparison';
import { readEvents } from '@/modules/history/event-files';
import type { Test } from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';

type ComparisonLoaderProps = {
  testIds: [string, string];
  renderScreen: (comparison: Comparison) => ReactElement;
};

async function loadComparison(
  fileStore: FileStore,
  first: Test,
  second: Test,
): Promise<Comparison> {
  return compareRuns(
    { test: first, events: await readEvents(fileStore, first.id) },
    { test: second, events: await readEvents(fileStore, second.id) },
  );
}

/** The comparison is a query, so its map and image screens reuse it instead of computing it again. */
export function ComparisonLoader({ testIds, renderScreen }: ComparisonLoaderProps): ReactElement {
  const { fileStore } = useServices();
  const first = useTest(testIds[0]);
  const second = useTest(testIds[1]);
  const isDeleted = first === null || second === null;
  const query = useQuery({
    queryKey: ['comparison', testIds, first?.updatedAt, second?.updatedAt],
    queryFn: isDeleted ? skipToken : () => loadComparison(fileStore, first, second),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (query.data) return renderScreen(query.data);
  return <TestLoadingScreen title="Compare" isDeleted={isDeleted} query={query} />;
}
