import { setImmediate as waitForPromiseJobs } from 'node:timers/promises';

import { createStores } from '@/modules/app/stores';
import type { LocationFix } from '@/modules/device/location-provider';
import { readEvents } from '@/modules/history/event-files';
import type { SurveyRequest } from '@/modules/measurement/survey/survey-definitions';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';
import { addFakeRouter } from '@dev/stand-ins/fake-gateway';
import { createFakeLocationProvider } from '@dev/stand-ins/fake-location-provider';
import { createFakeProbeClient } from '@dev/stand-ins/fake-probe-client';
import { createFakeServices, type FakeServices } from '@dev/stand-ins/fake-services';
import { createFakeSockets, SILENT_PEER } from '@dev/stand-ins/fake-sockets';
import { createManualClock } from '@dev/stand-ins/manual-clock';

import type { Trace, TraceRow } from './trace';

/** A survey as the app stored it. */
export type RecordedSurvey = { test: Test; events: readonly TestEvent[] };

type ReplayPhone = {
  recordTrace: (request: SurveyRequest, trace: Trace) => Promise<RecordedSurvey>;
};

/** The app's own stores on a manual clock, with stand-ins that follow a trace. */
export async function createReplayPhone(): Promise<ReplayPhone> {
  const clock = createManualClock();
  const watches = new Set<{ onFix: (fix: LocationFix) => void }>();
  const services: FakeServices = {
    ...createFakeServices(),
    clock,
    sockets: createFakeSockets(clock),
    probeClient: createFakeProbeClient(clock),
    locationProvider: {
      ...createFakeLocationProvider(clock),
      watchFixes: (onFix) => {
        const watch = { onFix };
        watches.add(watch);
        return () => void watches.delete(watch);
      },
    },
  };
  const router = addFakeRouter(services, { rttMs: 0 });
  const { surveyStore, historyStore } = createStores(services);
  await historyStore.getState().loadHistory();

  function applyConditions({ networkType, latencyMs, routerRttMs }: TraceRow): void {
    const { networkMonitor, probeClient } = services;
    if (networkMonitor.getState().type !== networkType) networkMonitor.setNetworkType(networkType);
    probeClient.setState({ delayMs: latencyMs ?? 0, lossPercent: latencyMs === null ? 100 : 0 });
    router.getRttMs = () => routerRttMs ?? 0;
    router.acceptTcp = () => (routerRttMs === null ? 'timeout' : SILENT_PEER);
  }

  async function advanceClock(untilMs: number): Promise<void> {
    while (clock.runNextTimer(untilMs)) await waitForPromiseJobs();
  }

  /** Resolves to the test's ID once the warm-up has ended. */
  async function startRecording(request: SurveyRequest, firstRow: TraceRow): Promise<string> {
    applyConditions(firstRow);
    const outcome = await surveyStore.getState().startSurvey(request);
    const testId = surveyStore.getState().run?.testId;
    if (testId === undefined)
      throw new Error(`The first row does not let a survey start: ${outcome}`);

    // The first sample follows the change of status synchronously.
    const unsubscribe = surveyStore.subscribe(({ run }) => {
      if (run?.status === 'warmingUp') return;
      unsubscribe();
      if (firstRow.timeMs === 0) deliverFix(firstRow);
    });
    do await waitForPromiseJobs();
    while (surveyStore.getState().run?.status === 'warmingUp' && clock.runNextTimer(Infinity));
    return testId;
  }

  function deliverFix({ fix }: TraceRow): void {
    if (fix !== null) watches.forEach(({ onFix }) => onFix(fix));
  }

  return {
    recordTrace: async (request, trace) => {
      const testId = await startRecording(request, trace[0]);
      const startTimeMs = clock.getMonotonicTimeMs();
      for (const row of trace) {
        await advanceClock(startTimeMs + row.timeMs);
        applyConditions(row);
        deliverFix(row);
      }
      // A probe sent at the time of the last row still receives its reply.
      const replyDelayMs = Math.min((trace.at(-1)?.latencyMs ?? 0) + 1, SAMPLE_INTERVAL_MS);
      await advanceClock(clock.getMonotonicTimeMs() + replyDelayMs);
      surveyStore.getState().stopSurvey();

      const test = historyStore.getState().testsById.get(testId);
      if (test === undefined || test.deleted) throw new Error(`testId=${testId} was not stored`);
      return { test, events: await readEvents(services.fileStore, testId) };
    },
  };
}
