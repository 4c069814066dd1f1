import type { SpeedUnits } from '@/modules/model/settings';

import type { Locale } from './locale';
import { createNumberFormatters, type NumberFormatters } from './number-formatters';
import { createTimeFormatters, type TimeFormatters } from './time-formatters';

export type Formatters = NumberFormatters & TimeFormatters;

export function createFormatters(locale: Locale, units: SpeedUnits): Formatters {
  return { ...createNumberFormatters(locale, units), ...createTimeFormatters(locale) };
}
