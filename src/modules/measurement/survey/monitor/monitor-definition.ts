import { createRouterTimer } from '@/modules/network/router/router-timer';

import { startSampling } from '../sampler';
import type { SurveyDefinition } from '../survey-definitions';
import { watchForLowBattery } from './battery-guard';
import { startConfirmedProbes } from './confirmed-probe';
import { createMonitorAccumulator } from './monitor-accumulator';
import { type MonitorCheckpoint, monitorCheckpointSchema, type MonitorRun } from './monitor-run';
import { runSpeedSchedule } from './speed-schedule';

export const MONITOR_DEFINITION: SurveyDefinition<MonitorRun, MonitorCheckpoint> = {
  needsLocation: false,
  // Time off the Wi-Fi on which a monitor began is an outage of that Wi-Fi.
  savedNetwork: 'initial',
  initialState: { type: 'monitor', isBatteryLow: false },
  checkpointSchema: monitorCheckpointSchema,
  inferCheckpoint: ({ siteId, monitorSummary }) => ({
    request: {
      type: 'monitor',
      durationMs: monitorSummary.plannedDurationMs,
      siteId,
      speedSampling: null,
    },
    isBatteryLow: false,
  }),
  getMaxDurationMs: ({ durationMs }) => durationMs,
  timeLimitReason: 'plannedEnd',
  createAccumulator: createMonitorAccumulator,

  startMeasuring: (dependencies, context) => {
    const { signal, getRun, updateRun } = context;
    const { speedSampling } = getRun().request;
    // It stays set when the save at a low battery failed and the run was resumed.
    updateRun({ isBatteryLow: false });
    watchForLowBattery(dependencies, signal, () => {
      updateRun({ isBatteryLow: true });
      context.requestFinish('lowBattery');
    });
    startSampling(
      dependencies,
      { ...context, sendSampleProbe: startConfirmedProbes(dependencies, context) },
      { measureRouterRtt: createRouterTimer(dependencies, signal) },
    );
    if (speedSampling !== null) void runSpeedSchedule(dependencies, context, speedSampling);
  },
};
