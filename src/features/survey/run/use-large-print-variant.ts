import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '@/components/ui/typography';
import { useIsCompactHeight } from '@/components/ui/use-is-compact-height';

import { useRun } from '../use-run';
import { listNotices } from './run-notices';

const NARROW_MAX_WIDTH = 360;

/** The largest type at which the drive screen needs no scrolling. */
export function useLargePrintVariant(): TextVariant {
  const isNarrow = useWindowDimensions().width < NARROW_MAX_WIDTH;
  const isCompact = useIsCompactHeight();
  const hasNotice = useRun((run) => listNotices(run).length > 0);
  return isNarrow || (isCompact && hasNotice) ? 'metricLarge' : 'metricExtraLarge';
}
