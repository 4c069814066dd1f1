import { createStore, type StoreApi } from 'zustand/vanilla';

import { runOnAbort } from '@/lib/utils/abort';
import { applyTimeout } from '@/lib/utils/timeouts';
import type { ActiveRunStore } from '@/modules/measurement/active-run-store';

import { type Check, type CheckContext, CHECKS } from './checks';

/** Includes the time that the developer takes to answer a permission prompt. */
const CHECK_TIMEOUT_MS = 60_000;

export type CheckResult = {
  name: string;
  status: 'pending' | 'running' | 'passed' | 'failed';
  description?: string;
};

export type SelfTestState = {
  /** `blocked` means that a speed test or a survey holds the run lock. */
  status: 'closed' | 'blocked' | 'running' | 'finished';
  results: CheckResult[];
  runSelfTest: () => Promise<void>;
  closeSelfTest: () => void;
};
export type SelfTestStore = StoreApi<SelfTestState>;

type SelfTestDependencies = Omit<CheckContext, 'signal'> & { activeRunStore: ActiveRunStore };

async function getCheckResult(
  { name, runCheck }: Check,
  context: CheckContext,
): Promise<CheckResult> {
  const controller = new AbortController();
  runOnAbort(context.signal, () => controller.abort());
  try {
    const pendingCheck = runCheck({ ...context, signal: controller.signal });
    const description = await applyTimeout(context.services.clock, pendingCheck, CHECK_TIMEOUT_MS);
    return { name, status: 'passed', description };
  } catch (error) {
    const description = error instanceof Error ? error.message : String(error);
    return { name, status: 'failed', description };
  } finally {
    controller.abort();
  }
}

export function createSelfTestStore(
  { services, server, activeRunStore }: SelfTestDependencies,
  checks = CHECKS,
): SelfTestStore {
  let controller: AbortController | null = null;

  return createStore<SelfTestState>((set, get) => {
    function setResult(result: CheckResult): void {
      set({ results: get().results.map((entry) => (entry.name === result.name ? result : entry)) });
    }

    async function runChecks(signal: AbortSignal): Promise<void> {
      set({ status: 'running', results: checks.map(({ name }) => ({ name, status: 'pending' })) });
      for (const check of checks) {
        setResult({ name: check.name, status: 'running' });
        const result = await getCheckResult(check, { services, server, signal });
        if (signal.aborted) return;
        setResult(result);
      }
      set({ status: 'finished' });
    }

    return {
      status: 'closed',
      results: [],

      runSelfTest: async () => {
        if (get().status === 'running') return;
        // The lock keeps the screen awake, and keeps sync and server probes off the network.
        const { acquireLock, releaseLock } = activeRunStore.getState();
        if (!acquireLock('speed')) return set({ status: 'blocked', results: [] });

        const runController = new AbortController();
        controller = runController;
        runOnAbort(runController.signal, releaseLock);
        await runChecks(runController.signal);
        runController.abort();
      },

      closeSelfTest: () => {
        controller?.abort();
        set({ status: 'closed' });
      },
    };
  });
}
