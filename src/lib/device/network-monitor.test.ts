import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceNetworkMonitor } from './network-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function getStateAfterEvent(netInfoState: object) {
  const monitor = createDeviceNetworkMonitor();
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected: true, ...netInfoState } as never);
  return monitor.getState();
}

describe('device network monitor', () => {
  it('reports Wi-Fi with its SSID and address', () => {
    const state = getStateAfterEvent({
      type: 'wifi',
      details: { ssid: 'Home', ipAddress: '192.0.2.7' },
    });
    expect(state).toEqual({ type: 'wifi', carrierOrSsid: 'Home', ipAddress: '192.0.2.7' });
  });

  it('reports Wi-Fi without internet access as connected', () => {
    const state = getStateAfterEvent({ type: 'wifi', isInternetReachable: false, details: {} });
    expect(state.type).toBe('wifi');
  });

  it('converts the placeholder carrier of iOS to null', () => {
    const state = getStateAfterEvent({ type: 'cellular', details: { carrier: '--' } });
    expect(state.carrierOrSsid).toBeNull();
  });

  it('converts an unassigned address to null', () => {
    const state = getStateAfterEvent({ type: 'wifi', details: { ipAddress: '0.0.0.0' } });
    expect(state.ipAddress).toBeNull();
  });

  it('reports Ethernet as other', () => {
    expect(getStateAfterEvent({ type: 'ethernet', details: {} }).type).toBe('other');
  });

  it('reports no link as none', () => {
    expect(getStateAfterEvent({ type: 'unknown', isConnected: null }).type).toBe('none');
  });

  it('reads the current network on refresh', async () => {
    jest
      .mocked(NetInfo.refresh)
      .mockResolvedValue({ type: 'cellular', isConnected: true, details: {} } as never);
    const monitor = createDeviceNetworkMonitor();
    await monitor.refreshState();
    expect(monitor.getState().type).toBe('cellular');
  });

  it('reads the SSID again when the user returns to the app', async () => {
    jest
      .mocked(NetInfo.refresh)
      .mockResolvedValue({ type: 'wifi', isConnected: true, details: { ssid: 'Office' } } as never);
    const monitor = createDeviceNetworkMonitor();
    const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    listener('active');
    await jest.runAllTimersAsync();
    expect(monitor.getState().carrierOrSsid).toBe('Office');
  });

  it('disables the reachability requests', () => {
    createDeviceNetworkMonitor();
    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
    expect(configuration.reachabilityShouldRun!()).toBe(false);
  });
});

describe('readAccessPoint', () => {
  function readAccessPoint(details: object) {
    jest.mocked(NetInfo.refresh).mockResolvedValue({ type: 'wifi', details } as never);
    return createDeviceNetworkMonitor().readAccessPoint();
  }

  it('returns the BSSID without a band on iOS', async () => {
    expect(await readAccessPoint({ bssid: '0:0:5e:0:53:1' })).toEqual({
      accessPointId: '0:0:5e:0:53:1',
      band: null,
    });
  });

  it('converts the BSSID that Android reports without location access to null', async () => {
    expect((await readAccessPoint({ bssid: '02:00:00:00:00:00' })).accessPointId).toBeNull();
  });

  it.each([
    [-1, null],
    [2437, '2.4'],
    [5885, '5'],
    [5955, '6'],
  ])('converts %d MHz to band %s', async (frequency, band) => {
    expect((await readAccessPoint({ frequency })).band).toBe(band);
  });
});
