import { DAY_MS } from '@/lib/utils/durations';
import { DEFAULT_LOCALE } from '@dev/stand-ins/default-locale';

import { createFormatters } from './formatters';

const british = createFormatters(DEFAULT_LOCALE, 'mbit');
const german = createFormatters({ ...DEFAULT_LOCALE, languageTag: 'de-DE' }, 'mbit');
const american = createFormatters(
  { ...DEFAULT_LOCALE, languageTag: 'en-US', uses24HourClock: false, usesMiles: true },
  'mbit',
);
const EVENING = new Date(2027, 0, 8, 18, 42).getTime();

describe('formatAvailability', () => {
  it.each([
    [1, '100%'],
    [1 - 4 / 86_400, '99.99%'],
    [0.9839, '98.3%'],
    [0.57, '57.0%'],
    [0, '0%'],
  ])('rounds %p down to %s', (ratio, expected) => {
    expect(british.formatAvailability(ratio).text).toBe(expected);
  });
});

describe('formatSpeed', () => {
  it.each([
    [492.4, '492'],
    [51.26, '51.3'],
    [1, '1.00'],
    [0.996, '1.00'],
    [99.96, '100'],
    [2346, '2,350'],
  ])('shows %p Mbit/s with three significant digits', (mbps, expected) => {
    expect(british.formatSpeed(mbps).value).toBe(expected);
  });

  it('shows a speed under 1 Mbit/s with two significant digits', () => {
    expect(british.formatSpeed(0.794).value).toBe('0.79');
  });

  it('converts to megabytes per second', () => {
    expect(createFormatters(DEFAULT_LOCALE, 'mbyte').formatSpeed(100).text).toBe('12.5 MB/s');
  });

  it("uses the locale's decimal separator", () => {
    expect(german.formatSpeed(51.3).text).toBe('51,3 Mbit/s');
  });

  it('shows a dash for a speed that was not measured', () => {
    expect(british.formatSpeed(null).text).toBe('–');
  });

  it('marks a lower bound', () => {
    expect(british.formatSpeed(100, true)).toEqual({
      value: '≥100',
      unit: 'Mbit/s',
      text: 'at least 100 Mbit/s',
    });
  });
});

describe('formatNominalSpeed', () => {
  it.each([
    [0.5, '0.5'],
    [5, '5'],
    [51.26, '51.3'],
    [1000, '1,000'],
  ])('shows %p Mbit/s without trailing zeros', (mbps, expected) => {
    expect(british.formatNominalSpeed(mbps).value).toBe(expected);
  });

  it('converts to megabytes per second', () => {
    expect(createFormatters(DEFAULT_LOCALE, 'mbyte').formatNominalSpeed(5).text).toBe('0.625 MB/s');
  });
});

describe('formatLatency', () => {
  it.each([
    [0.02, '<0.1 ms'],
    [1.84, '1.8 ms'],
    [3.02, '3 ms'],
    [12.46, '12 ms'],
  ])('shows %p ms as %p', (latencyMs, expected) => {
    expect(british.formatLatency(latencyMs).text).toBe(expected);
  });
});

describe('formatDistance', () => {
  it.each([
    [260, '260 m'],
    [999.7, '1.0 km'],
    [23_440, '23.4 km'],
  ])('shows %p m as %p in a metric locale', (distanceM, expected) => {
    expect(british.formatDistance(distanceM).text).toBe(expected);
  });

  it.each([
    [100, '328 ft'],
    [16_093, '10.0 mi'],
  ])('shows %p m as %p in a locale that uses miles', (distanceM, expected) => {
    expect(american.formatDistance(distanceM).text).toBe(expected);
  });
});

describe('formatBytes', () => {
  it.each([
    [42_000, '42 kB'],
    [198_000_000, '198 MB'],
    [999_900_000, '1 GB'],
    [1_400_000_000, '1.4 GB'],
  ])('shows %p bytes as %p', (byteCount, expected) => {
    expect(british.formatBytes(byteCount).text).toBe(expected);
  });
});

describe('formatShares', () => {
  it('sums to 100%', () => {
    expect(british.formatShares([1 / 3, 1 / 3, 1 / 3])).toEqual(['33%', '34%', '33%']);
  });

  it('adds the decimals that the smallest share needs', () => {
    expect(british.formatShares([0.997, 0.003])).toEqual(['99.7%', '0.3%']);
  });
});

describe('formatPercent', () => {
  it('rounds to a whole percentage', () => {
    expect(british.formatPercent(0.824)).toBe('82%');
  });

  it('does not round a small share down to 0%', () => {
    expect(british.formatPercent(0.0001)).toBe('<0.1%');
  });

  it('shows a decimal below 1%, where packet loss starts to matter', () => {
    expect(british.formatPercent(0.004)).toBe('0.4%');
  });

  it('does not round an incomplete share up to 100%', () => {
    expect(british.formatPercent(0.999)).toBe('>99%');
  });
});

describe('formatTime', () => {
  it('follows a 24-hour clock', () => {
    expect(british.formatTime(EVENING)).toBe('18:42');
  });

  it('follows a 12-hour clock', () => {
    expect(american.formatTime(EVENING)).toMatch(/^6:42\sPM$/);
  });
});

describe('formatDay', () => {
  it.each([
    [0, 'Today'],
    [1, 'Yesterday'],
    [2, '6 Jan 2027'],
  ])('shows %p days ago as %p', (dayCount, expected) => {
    expect(british.formatDay(EVENING - dayCount * DAY_MS, EVENING)).toBe(expected);
  });
});

describe('formatElapsedTime', () => {
  it.each([
    [46_900, '0:46'],
    [768_000, '12:48'],
    [3_723_000, '1:02:03'],
  ])('shows %p ms as %p', (elapsedMs, expected) => {
    expect(british.formatElapsedTime(elapsedMs)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [800, '0.8 s'],
    [59_700, '1 min'],
    [218_000, '3 min 38 s'],
    [7_500_000, '2 h 5 min'],
  ])('shows %p ms as %p', (durationMs, expected) => {
    expect(british.formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 trips'],
    [1, '1 trip'],
    [1200, '1,200 trips'],
  ])('formats %d as "%s"', (count, expectedText) => {
    expect(british.formatCount(count, 'trip')).toBe(expectedText);
  });
});
