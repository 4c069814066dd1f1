import { HOUR_MS } from '@/lib/utils/durations';
import { createTimeFormatters } from '@/modules/format/time-formatters';
import { DEFAULT_LOCALE } from '@dev/stand-ins/default-locale';

import { createClockTicks, createElapsedTicks, listClockTickTimes } from './time-axis';

const formatters = createTimeFormatters({
  ...DEFAULT_LOCALE,
  languageTag: 'en-GB',
  uses24HourClock: true,
});

function createRange(start: string, end: string) {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

function getBerlinOffsetMs(timestamp: number) {
  const summer = createRange('2027-03-28T01:00Z', '2027-10-31T01:00Z');
  return timestamp >= summer.startMs && timestamp < summer.endMs ? 2 * HOUR_MS : HOUR_MS;
}

function listClockLabels(start: string, end: string) {
  return createClockTicks(createRange(start, end), 5, formatters).map(({ label }) => label);
}

describe('createClockTicks', () => {
  it('labels round times', () => {
    const labels = listClockLabels('2027-01-08T18:42', '2027-01-08T19:19');
    expect(labels).toEqual(['18:50', '19:00', '19:10']);
  });

  it('labels midnight with its date', () => {
    const labels = listClockLabels('2027-01-08T22:20', '2027-01-09T01:40');
    expect(labels).toEqual(['23:00', '9 Jan', '01:00']);
  });

  it('labels the Mondays of a month', () => {
    const labels = listClockLabels('2027-01-01T12:00', '2027-01-31T12:00');
    expect(labels).toEqual(['4 Jan', '11 Jan', '18 Jan', '25 Jan']);
  });
});

describe('listClockTickTimes', () => {
  it('has no tick for the hour that summer time skips', () => {
    const range = createRange('2027-03-28T00:30+01:00', '2027-03-28T04:30+02:00');
    expect(listClockTickTimes(range, 5, getBerlinOffsetMs)).toEqual(
      ['01:00+01:00', '03:00+02:00', '04:00+02:00'].map((time) => Date.parse(`2027-03-28T${time}`)),
    );
  });

  it('has two ticks for the hour that winter time repeats', () => {
    const range = createRange('2027-10-31T01:30+02:00', '2027-10-31T03:30+01:00');
    expect(listClockTickTimes(range, 5, getBerlinOffsetMs)).toEqual(
      ['02:00+02:00', '02:00+01:00', '03:00+01:00'].map((time) => Date.parse(`2027-10-31T${time}`)),
    );
  });

  it('drops a repeated time whose label would overlap', () => {
    const range = createRange('2027-10-31T00:30+02:00', '2027-10-31T06:30+01:00');
    expect(listClockTickTimes(range, 5, getBerlinOffsetMs)).toEqual(
      ['02:00+02:00', '04:00+01:00', '06:00+01:00'].map((time) => Date.parse(`2027-10-31T${time}`)),
    );
  });

  it('keeps days at midnight across a change', () => {
    const range = createRange('2027-03-26T12:00+01:00', '2027-03-29T12:00+02:00');
    expect(listClockTickTimes(range, 5, getBerlinOffsetMs).slice(1)).toEqual([
      Date.parse('2027-03-28T00:00+01:00'),
      Date.parse('2027-03-29T00:00+02:00'),
    ]);
  });

  it('uses local hours in a zone with a 45-minute offset', () => {
    const range = createRange('2027-01-08T09:10+05:45', '2027-01-08T12:10+05:45');
    const [firstTick] = listClockTickTimes(range, 5, () => 5.75 * HOUR_MS);
    expect(firstTick).toBe(Date.parse('2027-01-08T10:00+05:45'));
  });
});

describe('createElapsedTicks', () => {
  it('labels seconds up to a minute', () => {
    expect(createElapsedTicks({ startMs: 0, endMs: 5000 }, 5, formatters)).toEqual([
      { ratio: 0, label: '0 s' },
      { ratio: 0.4, label: '2 s' },
      { ratio: 0.8, label: '4 s' },
    ]);
  });

  it('labels minutes and seconds beyond a minute', () => {
    const ticks = createElapsedTicks({ startMs: 0, endMs: 100_000 }, 5, formatters);
    expect(ticks.map(({ label }) => label)).toEqual(['0:00', '0:30', '1:00', '1:30']);
  });
});
