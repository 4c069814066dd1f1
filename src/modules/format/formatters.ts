import type { Locale } from '@/modules/device/device-state';
import type { SpeedUnits } from '@/modules/model/settings';

import { createNumberFormatters, type NumberFormatters } from './number-formatters';
import { createTimeFormatters, type TimeFormatters } from './time-formatters';

export type Formatters = NumberFormatters & TimeFormatters;

export function createFormatters(locale: Locale, units: SpeedUnits): Formatters {
  return { ...createNumberFormatters(locale, units), ...createTimeFormatters(locale) };
}
