import { useIsFocused } from '@react-navigation/native';
import dayjs from 'dayjs';

import { useServices } from '@/hooks/app-context';

/** Stable through a day, so it can key a memo. It is read again whenever the screen gains focus. */
export function useStartOfToday(): number {
  useIsFocused();
  return dayjs(useServices().clock.getWallTimeMs()).startOf('day').valueOf();
}
