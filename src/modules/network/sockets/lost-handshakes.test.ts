import { excludeLostHandshakes } from './lost-handshakes';

function listRemainingMs(roundTripsMs: number[], unansweredWaitsMs: number[] = []) {
  return excludeLostHandshakes([
    ...roundTripsMs.map((elapsedMs) => ({ elapsedMs, isAnswered: true })),
    ...unansweredWaitsMs.map((elapsedMs) => ({ elapsedMs, isAnswered: false })),
  ]).map(({ elapsedMs }) => elapsedMs);
}

describe('excludeLostHandshakes', () => {
  it('removes round trips that are whole seconds longer than the others', () => {
    expect(listRemainingMs([50, 1070, 55, 2090])).toEqual([50, 55]);
  });

  it('keeps a stall that is not a whole number of seconds', () => {
    expect(listRemainingMs([50, 1600])).toEqual([50, 1600]);
  });

  it('keeps the round trips of a queue that grew past a second', () => {
    expect(listRemainingMs([100, 600, 1100, 2100])).toEqual([100, 600, 1100, 2100]);
  });

  it('keeps the round trips of a queue that was never under a second', () => {
    expect(listRemainingMs([1040, 1050])).toEqual([1040, 1050]);
  });

  it('removes a wait that two lost packets explain', () => {
    expect(listRemainingMs([50], [3000])).toEqual([50]);
  });

  it('keeps a wait of 4 s', () => {
    expect(listRemainingMs([50], [4000])).toEqual([50, 4000]);
  });
});
