import { getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

import { deviceBattery } from './battery';

// The values of BatteryModule.kt. The first four are also those of UIDevice.BatteryState.
jest.mock('expo-battery', () => ({
  BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 },
  getBatteryLevelAsync: jest.fn(),
  getBatteryStateAsync: jest.fn(),
}));

function readBattery(nativeLevel: number, nativeState: number) {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(Math.fround(nativeLevel));
  jest.mocked(getBatteryStateAsync).mockResolvedValue(nativeState);
  return deviceBattery.readState();
}

describe('deviceBattery', () => {
  it('reads the 32-bit float 0.1 as exactly 10%', async () => {
    expect((await readBattery(0.1, 1)).levelPercent).toBe(10);
  });

  it('reads -1 as an unknown level', async () => {
    expect((await readBattery(-1, 0)).levelPercent).toBeNull();
  });

  it.each([
    [0, false],
    [1, false],
    [2, true],
    [3, true],
    [4, true],
  ])('reads state %d as isPluggedIn=%s', async (nativeState, expected) => {
    expect((await readBattery(0.8, nativeState)).isPluggedIn).toBe(expected);
  });
});
