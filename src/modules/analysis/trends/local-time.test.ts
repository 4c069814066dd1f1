/** @jest-environment ./tests/support/amsterdam-environment.ts */
import { HOUR_MS } from '@/lib/utils/durations';

import { getLocalTime, getPeriodRange } from './local-time';

describe('timeOfDayMs', () => {
  it.each(['2026-03-29T19:00+02:00', '2026-10-25T19:00+01:00'])(
    'follows the clock on the daylight-saving day of %s',
    (time) => {
      expect(getLocalTime(Date.parse(time)).timeOfDayMs).toBe(19 * HOUR_MS);
    },
  );

  it('returns 0 at local midnight', () => {
    expect(getLocalTime(Date.parse('2026-06-15T00:00+02:00')).timeOfDayMs).toBe(0);
  });
});

describe('dayPart', () => {
  it.each([
    ['05:59', 'night'],
    ['06:00', 'morning'],
    ['12:00', 'afternoon'],
    ['18:59', 'afternoon'],
    ['19:00', 'evening'],
    ['22:59', 'evening'],
    ['23:00', 'night'],
  ])('at %s is %s', (time, expected) => {
    expect(getLocalTime(Date.parse(`2026-03-29T${time}+02:00`)).dayPart).toBe(expected);
  });
});

describe('dayIndex', () => {
  it.each([
    ['2026-03-28T23:00+01:00', '2026-03-29T05:59+02:00', 0],
    ['2026-03-28T23:00+01:00', '2026-03-29T06:00+02:00', 1],
    ['2026-10-24T23:00+02:00', '2026-10-25T05:59+01:00', 0],
    ['2026-10-24T23:00+02:00', '2026-10-25T06:00+01:00', 1],
  ])('from %s to %s advances by %i', (start, end, expected) => {
    expect(getLocalTime(Date.parse(end)).dayIndex - getLocalTime(Date.parse(start)).dayIndex).toBe(
      expected,
    );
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
