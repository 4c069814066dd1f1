import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '@/components/typography';

const NARROW_MAX_WIDTH = 360;

/** The largest type that fits the drive screen, which is read at arm's length. */
export function useLargePrintVariant(): TextVariant {
  return useWindowDimensions().width < NARROW_MAX_WIDTH ? 'metricLarge' : 'metricExtraLarge';
}
