import type { Speech } from '@/modules/device/device-actions';
import { isGradableSample, type PauseReason } from '@/modules/model/survey-events';

import type { RunAlerts } from '../survey-definitions';
import type { DriveRun } from './drive-run';

const LOST_MIN_PROBE_COUNT = 3;
const BACK_MIN_PROBE_COUNT = 5;

/** The minimum time from "Connection back" to the next alert, to limit alerts on a flapping link. */
const LOSS_ALERT_COOLDOWN_MS = 60_000;

/** The pauses that a driver can miss. */
const PAUSE_TEXTS: Partial<Record<PauseReason, string>> = {
  background: 'Drive paused. Open Wayping to resume.',
  storageError: 'Drive paused. Storage is full.',
};

export function createSpokenAlerts(speech: Speech): RunAlerts<DriveRun> {
  let consecutiveLostCount = 0;
  let consecutiveReplyCount = 0;
  let isLossAnnounced = false;
  let cooldownEndElapsedMs = 0;
  let isDataLimitAnnounced = false;

  return {
    addSample: (sample) => {
      if (!isGradableSample(sample)) return;
      consecutiveLostCount = sample.lost ? consecutiveLostCount + 1 : 0;
      consecutiveReplyCount = sample.lost ? 0 : consecutiveReplyCount + 1;

      if (isLossAnnounced && consecutiveReplyCount >= BACK_MIN_PROBE_COUNT) {
        isLossAnnounced = false;
        cooldownEndElapsedMs = sample.elapsedMs + LOSS_ALERT_COOLDOWN_MS;
        speech.speakText('Connection back');
      }

      const canAnnounceLoss = !isLossAnnounced && sample.elapsedMs >= cooldownEndElapsedMs;
      if (canAnnounceLoss && consecutiveLostCount >= LOST_MIN_PROBE_COUNT) {
        isLossAnnounced = true;
        speech.speakText('Connection lost');
      }
    },

    announceState: ({ isDataLimitReached }) => {
      if (!isDataLimitReached || isDataLimitAnnounced) return;
      isDataLimitAnnounced = true;
      speech.speakText('Data limit reached');
    },

    announcePause: (reason) => {
      const text = PAUSE_TEXTS[reason];
      if (text !== undefined) speech.speakText(text);
    },
  };
}
