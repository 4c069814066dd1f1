import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { DAY_MS } from '@/lib/utils/durations';
import type { Server } from '@/modules/model/server';
import { sortByProximity } from '@/modules/servers/server-proximity';

import { useServices } from './app-context';
import { useSetting } from './use-setting';

const REFRESH_INTERVAL_MS = DAY_MS;

type ServerLists = {
  /** Never empty. Likely-near servers come first. */
  builtInServers: Server[];
  customServers: Server[];
  /** False while `builtInServers` is the bundled list. */
  isRefreshed: boolean;
};

export function useServers(): ServerLists {
  const { serverDirectory, locale } = useServices();
  const [customServers] = useSetting('customServers');
  const { data: servers = serverDirectory.bundledServers, isSuccess: isRefreshed } = useQuery({
    queryKey: ['builtInServers'],
    queryFn: serverDirectory.fetchServers,
    staleTime: REFRESH_INTERVAL_MS,
    gcTime: Infinity,
  });
  const builtInServers = useMemo(() => sortByProximity(servers, locale), [servers, locale]);
  return { builtInServers, customServers, isRefreshed };
}
