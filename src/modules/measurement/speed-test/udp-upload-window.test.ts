import { findReceivingWindow } from './udp-upload-window';

/** 1,000 bytes arrive each millisecond, from 40 ms on the server's clock. */
function findWindow(byteCount: number, durationMs: number | null) {
  const intervals = [
    { endMs: 1000, byteCount: 960_000 },
    { endMs: 2000, byteCount: 1_000_000 },
  ];
  return findReceivingWindow(
    { byteCount, durationMs, intervals },
    { sendingMs: 2000, endDelayMs: 10, idleRttMs: 40 },
  );
}

describe('findReceivingWindow', () => {
  it('is the sending time on a link without a queue', () => {
    expect(findWindow(2_000_000, 2050)).toEqual({ byteCount: 2_000_000, elapsedMs: 2000 });
  });

  it('includes the time in which a queue drains', () => {
    expect(findWindow(2_100_000, 2140)).toEqual({ byteCount: 2_100_000, elapsedMs: 2100 });
  });

  it('excludes the wait for a retransmitted TEST_END', () => {
    expect(findWindow(2_000_000, 2300)).toEqual({ byteCount: 1_960_000, elapsedMs: 1960 });
  });

  it('is the sending time when the server reports no duration', () => {
    expect(findWindow(2_000_000, null)).toEqual({ byteCount: 2_000_000, elapsedMs: 2000 });
  });
});
