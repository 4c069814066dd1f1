import { searchTarget } from './udp-target-search';

/** Each step receives the next of `ratesMbps`. */
async function searchTargetMbps(ratesMbps: number[]) {
  const { targetMbps } = await searchTarget(async (_targetMbps, receivingMs) => ({
    mbps: ratesMbps.shift()!,
    receivingMs,
    streams: [],
    isDeviceLimited: false,
  }));
  return targetMbps;
}

describe('searchTarget', () => {
  it('excludes a burst of 25 kB from the rate of a 2 Mbit/s shaper', async () => {
    expect(await searchTargetMbps([2.4, 2.4, 3])).toBe(2);
  });

  it('uses the faster step of a link whose rate varies', async () => {
    expect(await searchTargetMbps([2.4, 2, 3])).toBe(2.4);
  });

  it('is not raised by a dropout in the short step', async () => {
    expect(await searchTargetMbps([2, 2, 0])).toBe(2);
  });

  it('ignores a short step that received more data than a full one', async () => {
    expect(await searchTargetMbps([1, 1, 4])).toBe(1);
  });
});
