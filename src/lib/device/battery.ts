import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

import type { Battery } from '@/modules/device/power';

/** Android reports NOT_CHARGING only with a charger connected, as at a charge limit of 80%. */
const PLUGGED_IN_STATES = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];

export const deviceBattery: Battery = {
  readState: async () => {
    const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
    return {
      // Both platforms return -1 for an unknown level, and a 32-bit float, in which 0.1 is 0.100000001.
      levelPercent: level < 0 ? null : Math.round(level * 100),
      isPluggedIn: PLUGGED_IN_STATES.includes(state),
    };
  },
};
