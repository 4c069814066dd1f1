import type { TestEvent } from '@/modules/model/test-event';

import { type GradedSurvey, isWifiLostSample } from './grade-window';

/** Returns `event` as the grades count it: a cellular reply in a Wi-Fi room is a lost probe. */
export function convertToGradedEvent(survey: GradedSurvey, event: TestEvent): TestEvent {
  const isWifiLost = event.kind === 'sample' && isWifiLostSample(survey, event);
  return isWifiLost ? { ...event, latencyMs: null, lost: true } : event;
}
