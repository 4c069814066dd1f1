import { z } from 'zod';

import { runWithTimeoutSignal } from '@/lib/utils/abort';
import type { Clock } from '@/lib/utils/clock';
import { TimeoutError } from '@/lib/utils/timeouts';
import { type Server, serverSchema } from '@/modules/model/server';

import { BUILT_IN_SERVERS } from './built-in-servers';

const FETCH_TIMEOUT_MS = 10_000;

const listedServerSchema = serverSchema
  .extend({ builtIn: z.literal(true) })
  .refine(({ portRange }) => portRange.first <= portRange.last);
const serverListSchema = z.object({ servers: z.array(listedServerSchema).min(1) });

/** The source of the built-in servers. Neither of its lists is ever empty. */
export type ServerDirectory = {
  /** Used until `fetchServers` succeeds. */
  bundledServers: Server[];
  fetchServers: () => Promise<Server[]>;
};

type ServerDirectoryDependencies = {
  /** The URL of the `iperf` function. */
  url: string;
  fetch: typeof globalThis.fetch;
  clock: Clock;
};

export function createServerDirectory({
  url,
  fetch,
  clock,
}: ServerDirectoryDependencies): ServerDirectory {
  async function requestServers(signal: AbortSignal): Promise<Server[]> {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`GET ${url} returned status=${response.status}`);
    return serverListSchema.parse(await response.json()).servers;
  }

  return {
    bundledServers: BUILT_IN_SERVERS,
    fetchServers: async () => {
      const servers = await runWithTimeoutSignal(clock, FETCH_TIMEOUT_MS, requestServers);
      if (servers === null) throw new TimeoutError(FETCH_TIMEOUT_MS);
      return servers;
    },
  };
}
