import { systemClock as clock } from '@/lib/utils/clock';
import { createFakeLocationProvider } from '@dev/stand-ins/fake-location-provider';

import { trackPosition } from './position-tracker';

beforeEach(() => jest.useFakeTimers());

/** Starts a tracker and delivers its first fix. */
function startTracker() {
  const locationProvider = createFakeLocationProvider(clock);
  const watchFixes = jest.spyOn(locationProvider, 'watchFixes');
  const getPosition = trackPosition({ locationProvider, clock }, new AbortController().signal);
  jest.advanceTimersByTime(0);
  return { locationProvider, watchFixes, getPosition };
}

describe('trackPosition', () => {
  it.each([
    [10_000, 52.37],
    [10_001, null],
  ])('%d ms after the last fix, has latitude %s', (fixAgeMs, expectedLat) => {
    const { locationProvider, getPosition } = startTracker();
    locationProvider.setState({ hasReception: false });
    jest.advanceTimersByTime(fixAgeMs);
    expect(getPosition().lat).toBe(expectedLat);
  });

  it('restarts a watch that is silent for 8 s', () => {
    const { locationProvider, watchFixes } = startTracker();
    locationProvider.setState({ hasReception: false });
    jest.advanceTimersByTime(8000);
    expect(watchFixes).toHaveBeenCalledTimes(2);
  });

  it('keeps a watch that delivers fixes', () => {
    const { watchFixes } = startTracker();
    jest.advanceTimersByTime(60_000);
    expect(watchFixes).toHaveBeenCalledTimes(1);
  });
});
