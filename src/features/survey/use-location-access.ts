import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/app-context';
import type { LocationAccess } from '@/modules/device/location-provider';

/** No event reports a change, and Android's quick settings make one without leaving the app. */
const POLL_INTERVAL_MS = 1000;

/** Null until the first read completes. Reads only while `isEnabled`. */
export function useLocationAccess({ isEnabled = true } = {}): LocationAccess | null {
  const { locationProvider } = useServices();
  const { data: access = null } = useQuery({
    queryKey: ['locationAccess'],
    queryFn: () => locationProvider.getAccess(),
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  return access;
}
