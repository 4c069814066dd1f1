import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/app-context';
import type { BatteryState } from '@/modules/device/power';

const REFRESH_INTERVAL_MS = 3000;

/** Null until the battery has been read. */
export function useBatteryState(): BatteryState | null {
  const { battery } = useServices();
  const { data } = useQuery({
    queryKey: ['batteryState'],
    queryFn: battery.readState,
    refetchInterval: REFRESH_INTERVAL_MS,
    networkMode: 'always',
    gcTime: 0,
  });
  return data ?? null;
}
