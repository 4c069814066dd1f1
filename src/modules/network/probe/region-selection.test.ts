import { systemClock as clock } from '@/lib/utils/clock';
import { waitForDelay } from '@/lib/utils/timeouts';

import { selectFastestRegion } from './region-selection';

const LOST_DELAY_MS = 60_000;

beforeEach(() => jest.useFakeTimers());

/** Each request to Sydney takes the next of `sydneyDelaysMs`. */
async function selectRegion(sydneyDelaysMs: number[], otherDelayMs: number) {
  async function sendRequest(region: string, signal: AbortSignal) {
    const durationMs = region === 'australia-southeast1' ? sydneyDelaysMs.shift()! : otherDelayMs;
    await waitForDelay(clock, durationMs, signal);
    return signal.aborted ? null : { status: 200, durationMs, hasHeader: () => true };
  }

  const pendingRegion = selectFastestRegion({ probeClient: { sendRequest }, clock });
  await jest.runAllTimersAsync();
  return pendingRegion;
}

describe('selectFastestRegion', () => {
  it('selects the region with the lowest latency', async () => {
    expect(await selectRegion([15, 15, 15], 180)).toBe('australia-southeast1');
  });

  it('ignores a cold start', async () => {
    expect(await selectRegion([3400, 15, 15], 180)).toBe('australia-southeast1');
  });

  it('ignores one lost probe', async () => {
    expect(await selectRegion([15, 15, LOST_DELAY_MS], 180)).toBe('australia-southeast1');
  });

  it('waits for a cold start of over 5 s when no other region is good', async () => {
    expect(await selectRegion([6000, 1000, 15], 180)).toBe('australia-southeast1');
  });

  it('waits only 5 s for an unreachable region when another is good', async () => {
    const startTimeMs = performance.now();
    await selectRegion(Array(3).fill(LOST_DELAY_MS), 20);
    expect(performance.now() - startTimeMs).toBe(5000);
  });

  it('selects nothing when no region replies', async () => {
    expect(await selectRegion(Array(3).fill(LOST_DELAY_MS), LOST_DELAY_MS)).toBeNull();
  });
});
