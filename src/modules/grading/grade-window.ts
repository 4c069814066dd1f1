import { type Grade, GRADE_THRESHOLDS } from '@/modules/model/grade';
import { isGradableSample, type Sample } from '@/modules/model/survey-events';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

import { calculateGrade, type ProbeLatenciesMs } from './grade';

/** `networkType` is the network on which the survey started. */
export type GradedSurvey = Pick<Test, 'type' | 'networkType'>;

/** The last five gradable probes of a survey. */
type GradeWindow = {
  /** Returns the grade that `sample` gets. Its own `grade` field is ignored. */
  addSample: (sample: Sample) => Grade | null;
  getLatenciesMs: () => ProbeLatenciesMs;
  /** Call at each pause event: earlier probes describe another time and position. */
  clear: () => void;
};

/** Whether the samples of `survey` grade the one Wi-Fi on which it started. */
export function isBoundToWifi({ type, networkType }: GradedSurvey): boolean {
  return (type === 'room' || type === 'monitor') && networkType === 'wifi';
}

/** Whether `sample` was taken without the Wi-Fi that `survey` grades. */
export function isWifiLostSample(survey: GradedSurvey, sample: Sample): boolean {
  return isBoundToWifi(survey) && (sample.networkType !== 'wifi' || sample.isOnOtherWifi === true);
}

/** Returns null for a lost probe. A room's Wi-Fi did not carry a cellular reply, so that is lost. */
export function getGradedLatencyMs(survey: GradedSurvey, sample: Sample): number | null {
  return isWifiLostSample(survey, sample) ? null : sample.latencyMs;
}

export function createGradeWindow(survey: GradedSurvey): GradeWindow {
  let latenciesMs: ProbeLatenciesMs = [];

  return {
    addSample: (sample) => {
      if (!isGradableSample(sample)) return null;

      const latencyMs = getGradedLatencyMs(survey, sample);
      latenciesMs = [...latenciesMs, latencyMs].slice(-GRADE_THRESHOLDS.windowProbeCount);
      return sample.networkType === 'none' ? 'none' : calculateGrade(latenciesMs);
    },
    getLatenciesMs: () => latenciesMs,
    clear: () => {
      latenciesMs = [];
    },
  };
}

/** Returns `event` as the grades count it: a cellular reply in a Wi-Fi room is a lost probe. */
export function convertToGradedEvent(survey: GradedSurvey, event: TestEvent): TestEvent {
  const isWifiLost = event.kind === 'sample' && isWifiLostSample(survey, event);
  return isWifiLost ? { ...event, latencyMs: null, lost: true } : event;
}
