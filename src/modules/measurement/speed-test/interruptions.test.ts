import { createStore } from 'zustand/vanilla';

import { systemClock } from '@/lib/utils/clock';
import type { NetworkState } from '@/modules/model/network';
import { createFakeNetworkMonitor, NETWORK_STATES } from '@dev/stand-ins/fake-network-monitor';

import { subscribeToInterruptions } from './interruptions';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

function subscribeOnNetwork(network: NetworkState) {
  const networkMonitor = createFakeNetworkMonitor();
  networkMonitor.setState(network);
  const visibilityMonitor = createStore(() => 'foreground' as const);
  const onInterruption = jest.fn();
  const sources = { clock: systemClock, networkMonitor, visibilityMonitor };
  const unsubscribe = subscribeToInterruptions(sources, onInterruption);
  return { networkMonitor, onInterruption, unsubscribe };
}

describe('subscribeToInterruptions', () => {
  it.each(['wifi', 'cellular'] as const)('reports another name of a %s network', (type) => {
    const { networkMonitor, onInterruption } = subscribeOnNetwork(NETWORK_STATES[type]);
    networkMonitor.setState({ carrierOrSsid: 'Other' });
    expect(onInterruption).toHaveBeenCalledWith('networkChanged');
  });

  it('reports another Wi-Fi name for which Android emits no event', () => {
    const { networkMonitor, onInterruption } = subscribeOnNetwork(NETWORK_STATES.wifi);
    networkMonitor.refreshState = async () => networkMonitor.setState({ carrierOrSsid: 'Other' });
    jest.advanceTimersByTime(1000);
    expect(onInterruption).toHaveBeenCalledWith('networkChanged');
  });

  it('ignores a name that is revealed and then withheld', () => {
    const network = { ...NETWORK_STATES.wifi, carrierOrSsid: null };
    const { networkMonitor, onInterruption } = subscribeOnNetwork(network);
    networkMonitor.setState({ carrierOrSsid: 'Home' });
    networkMonitor.setState({ carrierOrSsid: null });
    expect(onInterruption).not.toHaveBeenCalled();
  });

  it('stops polling when unsubscribed', () => {
    subscribeOnNetwork(NETWORK_STATES.wifi).unsubscribe();
    expect(jest.getTimerCount()).toBe(0);
  });
});
