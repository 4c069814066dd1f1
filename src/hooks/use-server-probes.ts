import { queryOptions, useQueries } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Server } from '@/modules/model/server';
import type { ProbedServer } from '@/modules/servers/server-selection';

import { useStores } from './app-context';
import { useNetworkState } from './use-network-type';

/** A probe can disturb another user's test on an old iperf3, so recent replies are reused. */
const PROBE_STALE_TIME_MS = 60_000;

/** Probes `servers` in order while the phone is online and no test is measuring. */
export function useServerProbes(servers: readonly Server[]): ProbedServer[] {
  const { activeRunStore, serverProber } = useStores();
  const network = useNetworkState();
  const isMeasuring = useStore(activeRunStore, (state) => state.isMeasuring);

  const queries = useQueries({
    queries: servers.map((server) =>
      queryOptions({
        queryKey: ['serverProbe', server, network],
        queryFn: ({ signal }) => serverProber.requestProbe(server, signal),
        enabled: network.type !== 'none' && !isMeasuring,
        staleTime: ({ state }) => (state.data?.status === 'unreachable' ? 0 : PROBE_STALE_TIME_MS),
      }),
    ),
  });
  return servers.map((server, index) => ({
    server,
    probe: queries[index]?.data ?? null,
    isProbing: queries[index]?.isFetching ?? false,
  }));
}
