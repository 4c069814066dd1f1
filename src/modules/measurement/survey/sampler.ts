import { startInterval } from '@/lib/utils/interval';
import {
  createGradeWindow,
  getGradedLatencyMs,
  isWifiLostSample,
} from '@/modules/grading/grade-window';
import type { Sample } from '@/modules/model/survey-events';
import { createCaptivePortalDetector } from '@/modules/network/probe/captive-portal';
import {
  createRouterTimer,
  type RouterTimerDependencies,
} from '@/modules/network/router/router-timer';

import type { RecordingContext } from './run-context';
import type { RunProber } from './run-prober';
import { SAMPLE_INTERVAL_MS } from './survey-timing';

/** Records a sample every 2 s. A probe in flight at a pause is discarded. */
export function startSampling(
  dependencies: RouterTimerDependencies,
  context: RecordingContext,
  prober: RunProber,
): void {
  const { clock, networkMonitor } = dependencies;
  const { survey, runStore, signal } = context;
  const gradeWindow = createGradeWindow(survey);
  const detectCaptivePortal = createCaptivePortalDetector();
  const measureRouterRtt = survey.type === 'room' ? createRouterTimer(dependencies, signal) : null;

  async function measureUngradedSample(): Promise<Sample | null> {
    const timeAndPosition = context.getTimeAndPosition();
    const networkType = networkMonitor.getState().type;
    const { isTransferActive } = runStore.getState();
    const [result, routerRttMs = null] = await Promise.all([
      prober.sendSampleProbe(),
      measureRouterRtt?.(),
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
    };
  }

  function recordSample(ungradedSample: Sample): void {
    const sample = { ...ungradedSample, grade: gradeWindow.addSample(ungradedSample) };
    if (!sample.isTransferActive) {
      runStore.setState({
        grade: sample.grade,
        latencyMs: getGradedLatencyMs(survey, sample),
        hasProbeServiceError: sample.probeFailure === 'serviceError',
        isCaptivePortalLikely: detectCaptivePortal(sample),
        isWifiLost: isWifiLostSample(survey, sample),
      });
    }
    context.recordEvent(sample);
  }

  // A probe can time out after the next one has failed, so each sample waits for the previous one.
  let previousRecording = Promise.resolve();
  startInterval(clock, SAMPLE_INTERVAL_MS, signal, () => {
    const pendingSample = measureUngradedSample();
    previousRecording = previousRecording.then(async () => {
      const sample = await pendingSample;
      if (sample !== null && !signal.aborted) recordSample(sample);
    });
  });
}
