import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '@/components/ui/typography';
import { useIsCompactHeight } from '@/components/ui/use-is-compact-height';
import { canReceiveFixes } from '@/modules/device/location-provider';

import { useLocationAccess } from '../use-location-access';
import { useRun } from '../use-run';
import { listNotices } from './run-notices';

const NARROW_MAX_WIDTH = 360;

function useHasNotice(): boolean {
  const hasRunNotice = useRun((run) => listNotices(run).length > 0);
  const isWaitingForGps = useRun((run) => run.isWaitingForGps);
  const access = useLocationAccess({ isEnabled: isWaitingForGps });
  return hasRunNotice || (isWaitingForGps && access !== null && !canReceiveFixes(access));
}

/** The largest type at which the drive screen needs no scrolling. */
export function useLargePrintVariant(): TextVariant {
  const isNarrow = useWindowDimensions().width < NARROW_MAX_WIDTH;
  const isCompact = useIsCompactHeight();
  const hasNotice = useHasNotice();
  return isNarrow || (isCompact && hasNotice) ? 'metricLarge' : 'metricExtraLarge';
}
