import type { Clock } from '@/lib/utils/clock';
import { waitForDelay } from '@/lib/utils/timeouts';
import type { FailureReason } from '@/modules/model/speed-result';
import { filterEvents } from '@/modules/model/test-event';

import type { RunContext } from '../run-context';

/** Only an iperf3 server sends these, so the network carried them. */
const SERVER_REPLY_REASONS: readonly FailureReason[] = ['busy', 'serverError'];

/** A connect can fail at once, while two probes take 4 s to time out. */
const PROBE_RESULT_DELAY_MS = 5000;

type SpeedFailure = {
  reason: FailureReason;
  /** The run's `eventCount` when the speed sample started. */
  firstEventIndex: number;
};

/**
 * A socket error does not say whether the server or the network failed. The probes go to another
 * host, so two consecutive lost probes around the failure make it `noConnection`.
 */
export async function attributeSpeedFailure(
  clock: Clock,
  { runStore, signal }: RunContext,
  { reason, firstEventIndex }: SpeedFailure,
): Promise<FailureReason> {
  if (SERVER_REPLY_REASONS.includes(reason)) return reason;

  await waitForDelay(clock, PROBE_RESULT_DELAY_MS, signal);
  const samples = filterEvents(runStore.getState().events.slice(firstEventIndex), 'sample');
  const hasOutage = samples.some(({ lost }, index) => lost && samples[index + 1]?.lost);
  return hasOutage ? 'noConnection' : reason;
}
