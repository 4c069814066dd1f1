/** @jest-environment ./tests/support/amsterdam-environment.ts */
import { getDayIndex, getPeriodRange, getTimeOfDayMs, HOUR_MS, isInDayPart } from './local-time';

describe('getTimeOfDayMs', () => {
  it.each(['2026-03-29T19:00+02:00', '2026-10-25T19:00+01:00'])(
    'follows the clock on the daylight-saving day of %s',
    (time) => {
      expect(getTimeOfDayMs(Date.parse(time))).toBe(19 * HOUR_MS);
    },
  );

  it('returns 0 at local midnight', () => {
    expect(getTimeOfDayMs(Date.parse('2026-06-15T00:00+02:00'))).toBe(0);
  });
});

describe('isInDayPart', () => {
  it.each([
    [18.99, false],
    [19, true],
    [22.99, true],
    [23, false],
  ])('at hour %d returns %s for the evening', (hour, expected) => {
    expect(isInDayPart(hour * HOUR_MS, 'evening')).toBe(expected);
  });
});

describe('getDayIndex', () => {
  it.each([
    ['2026-03-28T23:00+01:00', '2026-03-29T05:59+02:00', 0],
    ['2026-03-28T23:00+01:00', '2026-03-29T06:00+02:00', 1],
    ['2026-10-24T23:00+02:00', '2026-10-25T05:59+01:00', 0],
    ['2026-10-24T23:00+02:00', '2026-10-25T06:00+01:00', 1],
  ])('from %s to %s advances by %i', (start, end, expected) => {
    expect(getDayIndex(Date.parse(end)) - getDayIndex(Date.parse(start))).toBe(expected);
  });
});

describe('getPeriodRange', () => {
  it.each([
    ['2026-03-30T00:30+02:00', '2026-03-24T00:00+01:00', '2026-03-31T00:00+02:00'],
    ['2026-10-25T23:30+01:00', '2026-10-19T00:00+02:00', '2026-10-26T00:00+01:00'],
  ])('at %s covers seven whole local days', (now, start, end) => {
    expect(getPeriodRange('week', Date.parse(now))).toEqual({
      startMs: Date.parse(start),
      endMs: Date.parse(end),
    });
  });
});
