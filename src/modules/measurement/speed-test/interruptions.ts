import type { Clock } from '@/lib/utils/clock';
import { startInterval } from '@/lib/utils/interval';
import type { Unsubscribe } from '@/lib/utils/subscription';
import type { NetworkMonitor, VisibilityMonitor } from '@/modules/device/device-state';

export type Interruption = 'noConnection' | 'networkChanged' | 'appBackgrounded';

export type InterruptionSources = {
  clock: Clock;
  networkMonitor: NetworkMonitor;
  visibilityMonitor: VisibilityMonitor;
};

/** Android emits no event when only the Wi-Fi name changes. */
const NETWORK_POLL_INTERVAL_MS = 1000;

/** Returns false if either value is null, which means that the platform did not report it. */
function hasChanged(knownValue: string | null, value: string | null): boolean {
  return knownValue !== null && value !== null && value !== knownValue;
}

/**
 * Reports what makes a running test's figures meaningless: going offline, another network type,
 * name or Wi-Fi address, or the app leaving the screen, where the system stops its timers. A 4G/5G
 * change is none of these.
 */
export function subscribeToInterruptions(
  { clock, networkMonitor, visibilityMonitor }: InterruptionSources,
  onInterruption: (interruption: Interruption) => void,
): Unsubscribe {
  const knownNetwork = { ...networkMonitor.getState() };

  const unsubscribeFromNetwork = networkMonitor.subscribe(({ type, carrierOrSsid, ipAddress }) => {
    if (
      type !== knownNetwork.type ||
      hasChanged(knownNetwork.carrierOrSsid, carrierOrSsid) ||
      hasChanged(knownNetwork.ipAddress, ipAddress)
    ) {
      onInterruption(type === 'none' ? 'noConnection' : 'networkChanged');
    }
    knownNetwork.carrierOrSsid ??= carrierOrSsid;
    knownNetwork.ipAddress ??= ipAddress;
  });
  const unsubscribeFromVisibility = visibilityMonitor.subscribe((visibility) => {
    if (visibility === 'background') onInterruption('appBackgrounded');
  });
  const polling = new AbortController();
  startInterval(clock, NETWORK_POLL_INTERVAL_MS, polling.signal, () => {
    void networkMonitor.refreshState();
  });

  return () => {
    polling.abort();
    unsubscribeFromNetwork();
    unsubscribeFromVisibility();
  };
}
