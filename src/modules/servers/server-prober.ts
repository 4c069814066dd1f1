import pLimit from 'p-limit';

import type { Clock } from '@/lib/utils/clock';
import { waitForDelay } from '@/lib/utils/timeouts';
import type { ActiveRunStore } from '@/modules/measurement/active-run-store';
import type { Server } from '@/modules/model/server';
import { probeServer, type ServerProbe } from '@/modules/network/iperf3/server-probe';
import type { Sockets } from '@/modules/network/sockets/sockets';

/** Android connects on two threads, so a third probe would count its wait as latency. */
const MAX_CONCURRENT_PROBE_COUNT = 2;

/** A screen requests probes as it opens, and its rendering time would count as latency. */
const START_DELAY_MS = 400;

/** The one queue for all server probes. They run in the order of their requests. */
export type ServerProber = {
  /** Rejects when `signal` aborts or a test starts measuring before the probe has finished. */
  requestProbe: (server: Server, signal: AbortSignal) => Promise<ServerProbe>;
};

type ServerProberDependencies = { sockets: Sockets; clock: Clock; activeRunStore: ActiveRunStore };

export function createServerProber(dependencies: ServerProberDependencies): ServerProber {
  const { activeRunStore, clock } = dependencies;
  const limitConcurrency = pLimit(MAX_CONCURRENT_PROBE_COUNT);

  async function requestProbe(server: Server, signal: AbortSignal): Promise<ServerProbe> {
    const controller = new AbortController();

    function abortIfInterrupted(): void {
      if (signal.aborted || activeRunStore.getState().isMeasuring) controller.abort();
    }

    function assertNotAborted(): void {
      if (controller.signal.aborted) throw new Error(`Probe of host=${server.host} was aborted`);
    }

    const unsubscribe = activeRunStore.subscribe(abortIfInterrupted);
    signal.addEventListener('abort', abortIfInterrupted);
    abortIfInterrupted();
    await waitForDelay(clock, START_DELAY_MS, controller.signal);
    try {
      const probe = await limitConcurrency(() => {
        assertNotAborted();
        return probeServer(dependencies, server, controller.signal);
      });
      assertNotAborted();
      return probe;
    } finally {
      unsubscribe();
      signal.removeEventListener('abort', abortIfInterrupted);
    }
  }

  return { requestProbe };
}
