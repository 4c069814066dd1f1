import {
  calculateLossRatio,
  calculateUdpJitterMs,
  createUdpStreamReceiver,
} from './udp-statistics';

function receiveDatagrams(sequenceNumbers: number[], transitsMs: number[] = []) {
  const { statistics, recordDatagram } = createUdpStreamReceiver();
  sequenceNumbers.forEach((sequenceNumber, index) =>
    recordDatagram({ sequenceNumber, sendTimeMs: index }, index + (transitsMs[index] ?? 0)),
  );
  return statistics;
}

describe('UDP loss', () => {
  it('counts gaps in the sequence', () => {
    expect(calculateLossRatio([receiveDatagrams([1, 2, 5])], 5)).toBe(0.4);
  });

  it('does not count a datagram that arrives late', () => {
    expect(calculateLossRatio([receiveDatagrams([1, 3, 2])], 3)).toBe(0);
  });

  it('does not count the few datagrams in flight at the end', () => {
    const stream = { highestSequenceNumber: 98, lostCount: 0, jitterMs: 0 };
    expect(calculateLossRatio([stream], 100)).toBe(0);
  });

  it('counts a stream from which nothing arrived', () => {
    expect(calculateLossRatio([receiveDatagrams([1, 2]), receiveDatagrams([])], 4)).toBe(0.5);
  });
});

describe('UDP jitter', () => {
  it('moves a sixteenth of the way to each change in transit time', () => {
    expect(calculateUdpJitterMs([receiveDatagrams([1, 2], [10, 42])])).toBe(2);
  });

  it('ignores an offset between the clocks', () => {
    expect(calculateUdpJitterMs([receiveDatagrams([1, 2], [86_400_000, 86_400_000])])).toBe(0);
  });

  it('is null until a stream has received two datagrams', () => {
    expect(calculateUdpJitterMs([receiveDatagrams([7])])).toBeNull();
  });
});
