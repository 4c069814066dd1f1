/** A kernel retransmits a lost SYN after whole seconds, on a timer with about this error. */
const RETRANSMISSION_INTERVAL_MS = 1000;
const TIMER_TOLERANCE_MS = 100;

/**
 * Between two handshakes, a queue grows by at most its own delay plus the 250 ms probe interval.
 * From below this round trip, it cannot reach a second without a handshake in between.
 */
const MAX_SHORT_ROUND_TRIP_MS = 375;

/** Two losses in a row take up to 3 s. After that, a stalled link is the likelier cause. */
const MAX_LOSS_WAIT_MS = 3 * RETRANSMISSION_INTERVAL_MS + MAX_SHORT_ROUND_TRIP_MS;

/** Without an answer, `elapsedMs` is the wait, which is a lower bound of the round trip. */
export type Handshake = { elapsedMs: number; isAnswered: boolean };

/**
 * Removes the handshakes whose time measures a retransmission and not the link's delay: those that
 * took whole seconds longer than the others. Removes none when a long queue could explain them.
 */
export function excludeLostHandshakes(handshakes: readonly Handshake[]): readonly Handshake[] {
  const shortRoundTripsMs = handshakes
    .filter(({ elapsedMs, isAnswered }) => isAnswered && elapsedMs < RETRANSMISSION_INTERVAL_MS)
    .map(({ elapsedMs }) => elapsedMs);
  const minMs = Math.min(...shortRoundTripsMs);
  const maxMs = Math.max(...shortRoundTripsMs);
  if (shortRoundTripsMs.length === 0 || maxMs > MAX_SHORT_ROUND_TRIP_MS) return handshakes;

  function isLost({ elapsedMs, isAnswered }: Handshake): boolean {
    if (!isAnswered) return elapsedMs < MAX_LOSS_WAIT_MS;
    if (elapsedMs < RETRANSMISSION_INTERVAL_MS) return false;
    const remainderMs = elapsedMs % RETRANSMISSION_INTERVAL_MS;
    return remainderMs > minMs - TIMER_TOLERANCE_MS && remainderMs < maxMs + TIMER_TOLERANCE_MS;
  }

  return handshakes.filter((handshake) => !isLost(handshake));
}
