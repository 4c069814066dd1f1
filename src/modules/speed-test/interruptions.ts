import type { Unsubscribe } from '@/lib/utils/subscription';
import type { NetworkMonitor, VisibilityMonitor } from '@/modules/device/device-state';

export type Interruption = 'networkChanged' | 'appBackgrounded';

export type InterruptionSources = {
  networkMonitor: NetworkMonitor;
  visibilityMonitor: VisibilityMonitor;
};

/**
 * Reports what makes a running test's figures meaningless: another network type or Wi-Fi address,
 * or the app leaving the screen, where the system stops its timers. A 4G/5G change is neither.
 */
export function subscribeToInterruptions(
  { networkMonitor, visibilityMonitor }: InterruptionSources,
  onInterruption: (interruption: Interruption) => void,
): Unsubscribe {
  const initialNetwork = networkMonitor.getState();
  let knownIpAddress = initialNetwork.ipAddress;

  const unsubscribeFromNetwork = networkMonitor.subscribe(({ type, ipAddress }) => {
    knownIpAddress ??= ipAddress;
    const hasAddressChanged = ipAddress !== null && ipAddress !== knownIpAddress;
    if (type !== initialNetwork.type || hasAddressChanged) onInterruption('networkChanged');
  });
  const unsubscribeFromVisibility = visibilityMonitor.subscribe((visibility) => {
    if (visibility === 'background') onInterruption('appBackgrounded');
  });

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromVisibility();
  };
}
