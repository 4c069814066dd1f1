import { systemClock as clock } from '@/lib/utils/clock';
import {
  createFakeLocationProvider,
  type FakeLocationState,
} from '@dev/stand-ins/fake-location-provider';

import { getCurrentFix } from './current-fix';

beforeEach(() => jest.useFakeTimers());

async function requestFix(state: Partial<FakeLocationState>) {
  const locationProvider = createFakeLocationProvider(clock);
  locationProvider.setState(state);
  const pendingFix = getCurrentFix({ locationProvider, clock });
  await jest.advanceTimersByTimeAsync(4000);
  return { fix: await pendingFix, access: locationProvider.getState().access };
}

describe('getCurrentFix', () => {
  it('returns the first fix', async () => {
    expect((await requestFix({})).fix).toEqual({ lat: 52.37, lon: 4.89, altM: 2, accuracyM: 5 });
  });

  it('ends its watch', async () => {
    await requestFix({});
    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not ask for access', async () => {
    expect(await requestFix({ access: 'notAsked' })).toEqual({ fix: null, access: 'notAsked' });
  });

  it('returns null after 4 s without reception', async () => {
    expect((await requestFix({ hasReception: false })).fix).toBeNull();
  });
});
