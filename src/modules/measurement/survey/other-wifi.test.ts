import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { buildMonitorRequest } from '@tests/support/monitor-phone';
import { TEST_SERVER } from '@tests/support/speed-test-harness';
import { launchSurveyPhone } from '@tests/support/survey-phone';

import { createFloorPlanRequest } from './floor-plan/floor-plan-request';

const HOTSPOT = { carrierOrSsid: 'Hotspot', ipAddress: '127.0.43.2' };
const SPEED_SAMPLING = { intervalMs: 60_000, server: TEST_SERVER, cellularLimitBytes: null };

/** Starts a survey on the Wi-Fi `initialName`, and spends 20 s on `nextNetwork`. */
async function switchWifi(type, nextNetwork, initialName: string | null = 'Home') {
  const phone = await launchSurveyPhone();
  const server = addFakeIperf3Server(phone.sockets, TEST_SERVER);
  const { loadSites, createSite, addFloor } = phone.siteStore.getState();
  await loadSites();
  const siteId = createSite({ name: 'Home', wifiNames: ['Home', 'Home 5G'] }).id;
  const requests = {
    monitor: buildMonitorRequest({ siteId, speedSampling: SPEED_SAMPLING }),
    room: { type: 'room', spotName: 'Attic', siteId },
    floorPlan: createFloorPlanRequest(addFloor(siteId, { name: 'Ground' }), TEST_SERVER),
  };
  phone.networkMonitor.setState({ carrierOrSsid: initialName });
  await phone.startRecording(requests[type]);
  // A monitor's first speed sample is due at 9 s, before any probe has seen `nextNetwork`.
  await jest.advanceTimersByTimeAsync(8500);
  phone.networkMonitor.setState(nextNetwork);
  await jest.advanceTimersByTimeAsync(20_000);
  return { ...phone, server };
}

describe.each([
  ['a hotspot', HOTSPOT, 'Home'],
  ['a hotspot while the phone hides Wi-Fi names', { ...HOTSPOT, carrierOrSsid: null }, null],
])('a monitor that moves to %s', (_, nextNetwork, initialName) => {
  it('records a Wi-Fi outage', async () => {
    const phone = await switchWifi('monitor', nextNetwork, initialName);
    phone.stopSurvey();
    expect(phone.getTest().monitorSummary.outages).toMatchObject([{ cause: 'wifi' }]);
  });

  it('runs no speed sample', async () => {
    const { server } = await switchWifi('monitor', nextNetwork, initialName);
    expect(server.tests).toEqual([]);
  });
});

it.each([
  ['Hotspot', true],
  ['Home 5G', false],
])('a room that moves to %s has isWifiLost=%s', async (carrierOrSsid, isWifiLost) => {
  const phone = await switchWifi('room', { ...HOTSPOT, carrierOrSsid });
  expect(phone.getRun().isWifiLost).toBe(isWifiLost);
});

it('notices a change of Wi-Fi for which the phone emits no event', async () => {
  const { networkMonitor, getRun } = await switchWifi('room', {});
  networkMonitor.refreshState = async () => networkMonitor.setState(HOTSPOT);
  await jest.advanceTimersByTimeAsync(4000);
  expect(getRun().isWifiLost).toBe(true);
});

it.each([
  ['Hotspot', 'noConnection'],
  ['Home 5G', null],
])("a floor plan's point on %s has failureReason=%s", async (carrierOrSsid, failureReason) => {
  const { getRun } = await switchWifi('floorPlan', { carrierOrSsid });
  getRun().controls.addPoint({ x: 0.5, y: 0.5 });
  await jest.advanceTimersByTimeAsync(30_000);
  expect(getRun().summary.points).toMatchObject([{ failureReason }]);
});
