import type { MonitorRequest } from '@/modules/measurement/survey/monitor/monitor-run';
import type { MonitorSurvey } from '@/modules/model/test-record';
import { addFakeRouter } from '@dev/stand-ins/fake-gateway';
import { SILENT_PEER } from '@dev/stand-ins/fake-sockets';

import { launchSurveyPhone } from './survey-phone';

const WORKING_CONDITIONS = {
  network: 'wifi',
  isInternetUp: true,
  isRouterUp: true,
  isNearestRegionDown: false,
  response: 'reply',
  delayMs: 30,
  routerRttMs: 3,
} as const;

type Conditions = Partial<Record<keyof typeof WORKING_CONDITIONS, unknown>>;

export function buildMonitorRequest(overrides: Partial<MonitorRequest> = {}): MonitorRequest {
  return {
    type: 'monitor',
    durationMs: 3_600_000,
    siteId: null,
    speedSampling: null,
    ...overrides,
  };
}

/** Starts a monitor, and resolves 1 s later, so that conditions change between two samples. */
export async function startMonitor(
  initialConditions: Conditions = {},
  request = buildMonitorRequest(),
) {
  const phone = await launchSurveyPhone();
  const router = addFakeRouter(phone, { rttMs: 3 });

  function applyConditions(overrides: Conditions) {
    const { network, isInternetUp, isRouterUp, routerRttMs, ...probeState } = {
      ...WORKING_CONDITIONS,
      ...overrides,
    } as typeof WORKING_CONDITIONS;
    if (phone.networkMonitor.getState().type !== network)
      phone.networkMonitor.setNetworkType(network);
    phone.probeClient.setState({ ...probeState, lossPercent: isInternetUp ? 0 : 100 });
    router.getRttMs = () => routerRttMs;
    router.acceptTcp = () => (isRouterUp ? SILENT_PEER : 'timeout');
  }

  applyConditions(initialConditions);
  await phone.startRecording(request);
  await jest.advanceTimersByTimeAsync(1000);

  return {
    ...phone,

    /** Everything that `conditions` omits works. */
    recordSeconds: async (durationS: number, conditions: Conditions = {}) => {
      applyConditions(conditions);
      await jest.advanceTimersByTimeAsync(durationS * 1000);
    },

    finishMonitor: () => {
      phone.stopSurvey();
      return (phone.getTest() as MonitorSurvey).monitorSummary;
    },
  };
}

/** Records each `[durationS, conditions]` between two working stretches, and returns the summary. */
export async function recordMonitor(...phases: [number, Conditions?][]) {
  const phone = await startMonitor();
  await phone.recordSeconds(20);
  for (const [durationS, conditions] of phases) await phone.recordSeconds(durationS, conditions);
  await phone.recordSeconds(20);
  return phone.finishMonitor();
}
