import * as Location from 'expo-location';

import { deviceLocationProvider } from './location-provider';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const removeWatch = jest.fn();

function setPermission(status: string, details = {}) {
  const permission = { status, granted: status === 'granted', ...details };
  library.getForegroundPermissionsAsync.mockResolvedValue(permission as never);
}

function emitLocation(ageMs: number, overrides = {}) {
  const [, deliverLocation] = library.watchPositionAsync.mock.lastCall!;
  const coords = {
    latitude: -23.55052,
    longitude: -46.633308,
    altitude: 760,
    accuracy: 12,
    altitudeAccuracy: 8,
    ...overrides,
  };
  deliverLocation({ timestamp: Date.now() - ageMs, coords } as never);
}

function startWatch() {
  const onFix = jest.fn();
  return { onFix, stopWatch: deviceLocationProvider.watchFixes(onFix) };
}

beforeEach(() => {
  jest.clearAllMocks();
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

describe('location access', () => {
  it.each([
    ['undetermined', {}, 'notAsked'],
    ['denied', { android: { accuracy: 'none' } }, 'denied'],
    ['granted', { android: { accuracy: 'coarse' } }, 'approximate'],
    ['granted', { ios: { accuracy: 'reduced' } }, 'approximate'],
    ['granted', { android: { accuracy: 'fine' } }, 'granted'],
    ['granted', { ios: { accuracy: 'full' } }, 'granted'],
  ])('for permission %s with %j is %s', async (status, details, expectedAccess) => {
    setPermission(status, details);
    expect(await deviceLocationProvider.getAccess()).toBe(expectedAccess);
  });

  it('is servicesOff when iOS reports that as a denial', async () => {
    setPermission('denied');
    library.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await deviceLocationProvider.getAccess()).toBe('servicesOff');
  });

  it('is the answer to the prompt after a request', async () => {
    setPermission('undetermined');
    library.requestForegroundPermissionsAsync.mockImplementationOnce(
      async () => setPermission('granted') as never,
    );
    expect(await deviceLocationProvider.requestAccess()).toBe('granted');
  });
});

describe('a location watch', () => {
  it('asks for the best accuracy every second, without a dialog', () => {
    startWatch();
    expect(library.watchPositionAsync.mock.lastCall?.[0]).toEqual({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 1000,
      mayShowUserSettingsDialog: false,
    });
  });

  it('converts a location to a fix', () => {
    const { onFix } = startWatch();
    emitLocation(0);
    expect(onFix.mock.calls).toEqual([
      [{ lat: -23.55052, lon: -46.633308, altM: 760, accuracyM: 12 }],
    ]);
  });

  it.each([
    ["iOS's negative accuracy", { accuracy: -1 }],
    ["iOS's invalid coordinate", { latitude: -180, longitude: -180 }],
    ['unset coordinates', { latitude: 0, longitude: 0 }],
    ['a NaN latitude', { latitude: NaN }],
    ['a NaN longitude', { longitude: NaN }],
  ])('drops a location with %s', (_description, overrides) => {
    const { onFix } = startWatch();
    emitLocation(0, overrides);
    expect(onFix).not.toHaveBeenCalled();
  });

  it.each([
    ["Android's missing accuracy", { accuracy: 0 }, 'accuracyM'],
    ["Android's missing altitude", { altitude: 0, altitudeAccuracy: 0 }, 'altM'],
    ["iOS's invalid altitude", { altitudeAccuracy: -1 }, 'altM'],
    ['a NaN altitude', { altitude: NaN }, 'altM'],
  ])('converts %s to null', (_description, overrides, field) => {
    const { onFix } = startWatch();
    emitLocation(0, overrides);
    expect(onFix.mock.lastCall[0][field]).toBeNull();
  });

  it('drops a repetition of a cached location', () => {
    const { onFix } = startWatch();
    emitLocation(60_000);
    emitLocation(60_000);
    expect(onFix).not.toHaveBeenCalled();
  });

  it('drops a cached first location', () => {
    const { onFix } = startWatch();
    emitLocation(60_000);
    expect(onFix).not.toHaveBeenCalled();
  });

  it("delivers later locations although the phone's clock is a day ahead", () => {
    const { onFix } = startWatch();
    emitLocation(86_400_000);
    jest.advanceTimersByTime(1000);
    emitLocation(86_400_000);
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('is removed when it is stopped before it has started', async () => {
    startWatch().stopWatch();
    await jest.runAllTimersAsync();
    expect(removeWatch).toHaveBeenCalledTimes(1);
  });

  it('delivers nothing after it is stopped', () => {
    const { onFix, stopWatch } = startWatch();
    stopWatch();
    emitLocation(0);
    expect(onFix).not.toHaveBeenCalled();
  });

  it('logs a refusal instead of leaving it unhandled', async () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => {});
    library.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));
    startWatch().stopWatch();
    await jest.runAllTimersAsync();
    expect(logWarning).toHaveBeenCalledWith('watchPositionAsync failed', expect.any(Error));
  });
});
