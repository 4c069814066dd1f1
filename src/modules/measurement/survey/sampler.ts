import { startInterval } from '@/lib/utils/interval';
import { getDecidingLatencyMs } from '@/modules/grading/grade';
import { createGradeWindow, isBoundToWifi } from '@/modules/grading/grade-window';
import type { Sample } from '@/modules/model/survey-events';
import { createCaptivePortalDetector } from '@/modules/network/probe/captive-portal';

import type { RecordingContext, RunDependencies } from './run-context';
import { SAMPLE_INTERVAL_MS } from './survey-timing';

type SamplingOptions = {
  /** Runs beside each probe. Without it, a sample's `routerRttMs` is null. */
  measureRouterRtt?: () => Promise<number | null>;
  onSample?: (sample: Sample) => void;
};

/** Records a sample every 2 s. A probe in flight at a pause is discarded. */
export function startSampling(
  { clock, networkMonitor }: RunDependencies,
  context: RecordingContext,
  { measureRouterRtt, onSample }: SamplingOptions = {},
): void {
  const { survey, getRun, updateRun, signal } = context;
  const gradeWindow = createGradeWindow(survey);
  const detectCaptivePortal = createCaptivePortalDetector();

  async function measureUngradedSample(): Promise<Sample | null> {
    const timeAndPosition = context.getTimeAndPosition();
    const networkType = networkMonitor.getState().type;
    const isOnOtherWifi = isBoundToWifi(survey) && context.isOnOtherWifi();
    const { isTransferActive } = getRun();
    const [result, routerRttMs = null] = await Promise.all([
      context.sendSampleProbe(),
      isOnOtherWifi ? null : measureRouterRtt?.(),
    ]);
    if (result === null) return null;

    return {
      kind: 'sample',
      ...timeAndPosition,
      ...result,
      lost: result.probeFailure !== null && result.probeFailure !== 'serviceError',
      grade: null,
      networkType,
      isTransferActive,
      routerRttMs,
      ...(isOnOtherWifi && { isOnOtherWifi }),
    };
  }

  function recordSample(ungradedSample: Sample): void {
    const sample = { ...ungradedSample, grade: gradeWindow.addSample(ungradedSample) };
    if (!sample.isTransferActive) {
      const windowLatenciesMs = gradeWindow.getLatenciesMs();
      const hasLatency = sample.grade !== null && sample.grade !== 'none';
      updateRun({
        grade: sample.grade,
        windowLatenciesMs,
        latencyMs: hasLatency ? getDecidingLatencyMs(windowLatenciesMs) : null,
        hasProbeServiceError: sample.probeFailure === 'serviceError',
        isCaptivePortalLikely: detectCaptivePortal(sample),
      });
    }
    onSample?.(sample);
    context.recordEvent(sample);
  }

  // A probe can time out after the next one has failed, so each sample waits for the previous one.
  let previousRecording = Promise.resolve();
  startInterval(clock, SAMPLE_INTERVAL_MS, signal, () => {
    // Android emits no event when only the Wi-Fi name changes.
    if (isBoundToWifi(survey)) void networkMonitor.refreshState();
    const pendingSample = measureUngradedSample();
    previousRecording = previousRecording.then(async () => {
      const sample = await pendingSample;
      if (sample !== null && !signal.aborted) recordSample(sample);
    });
  });
}
