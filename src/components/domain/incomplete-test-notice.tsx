import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useFormatters, useStores } from '@/hooks/app-context';
import { useNetworkType } from '@/hooks/use-network-type';
import type { Formatters } from '@/modules/format/formatters';
import { countGradableSamples, hasMissingEvents } from '@/modules/history/missing-events';
import type { Test } from '@/modules/model/test-record';

import type { LoadedTest } from './test-loader';

const RESTORATION_MESSAGES = {
  noCopy: 'There’s no other copy to restore.',
  signedOut: 'Sign in to its account to look for a complete copy.',
  offline: 'Connect to the internet to look for a complete copy in your account.',
  measuring: 'Your account will be checked for a complete copy when the current test ends.',
  failed: 'It couldn’t be restored from your account just now.',
};

type Restoration = { status: 'restoring' | keyof typeof RESTORATION_MESSAGES; retry: () => void };

/** Restores the events of `test` from its account, then reloads every query that names the test. */
function useEventRestoration({ id, userId }: Test): Restoration {
  const { accountStore, activeRunStore, chunkRestorer } = useStores();
  const queryClient = useQueryClient();
  const isOwnerSignedIn = useStore(accountStore, (state) => state.account?.userId === userId);
  const isMeasuring = useStore(activeRunStore, (state) => state.isMeasuring);
  const isOffline = useNetworkType() === 'none';

  async function restoreAndReload(ownerId: string, signal: AbortSignal): Promise<boolean> {
    const isRestored = await chunkRestorer.restoreChunks(id, ownerId, signal);
    if (isRestored) {
      await queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey.flat().includes(id),
      });
    }
    return isRestored;
  }

  const canRestore = userId !== null && isOwnerSignedIn && !isOffline && !isMeasuring;
  const query = useQuery({
    queryKey: ['eventRestoration', { id }],
    queryFn: canRestore ? ({ signal }) => restoreAndReload(userId, signal) : skipToken,
    gcTime: 0,
  });

  function getStatus(): Restoration['status'] {
    if (userId === null) return 'noCopy';
    if (!isOwnerSignedIn) return 'signedOut';
    if (isOffline) return 'offline';
    if (isMeasuring) return 'measuring';
    if (query.isFetching) return 'restoring';
    return query.isError ? 'failed' : 'noCopy';
  }

  return { status: getStatus(), retry: () => void query.refetch() };
}

function describeLoss({ test, events }: LoadedTest, { formatInteger }: Formatters): string {
  if (test.type === 'speed') return 'Its results are intact, but a graph is missing.';
  if (test.type === 'floorPlan') return 'Some points, or changes to them, are missing.';
  const remainingCount = countGradableSamples(events);
  const { probeCount } = test.surveySummary;
  return remainingCount < probeCount
    ? `${formatInteger(remainingCount)} of its ${formatInteger(probeCount)} checks remain, so some details are missing.`
    : 'Its totals are intact, but some details are missing.';
}

function RestorationNotice({ test, events }: LoadedTest): ReactElement {
  const formatters = useFormatters();
  const { status, retry } = useEventRestoration(test);
  if (status === 'restoring') {
    return (
      <Notice
        icon={CloudDownload}
        tone="none"
        title="Restoring this test…"
        message="Part of it is missing from this phone, so we’re checking your account."
      />
    );
  }

  return (
    <Notice
      icon={TriangleAlert}
      tone="fair"
      title="This test is incomplete"
      message={`${describeLoss({ test, events }, formatters)} ${RESTORATION_MESSAGES[status]}`}
      action={status === 'failed' ? { label: 'Try again', onPress: retry } : undefined}
    />
  );
}

/** Renders nothing for a complete test. For any other, it tries to restore the missing events. */
export function IncompleteTestNotice({ test, events }: LoadedTest): ReactElement | null {
  const isIncomplete = useMemo(() => hasMissingEvents(test, events), [test, events]);
  return isIncomplete ? <RestorationNotice test={test} events={events} /> : null;
}
