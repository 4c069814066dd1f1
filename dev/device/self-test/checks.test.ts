import { PROBE_REGIONS } from '@/modules/network/probe/probe-service';
import { addFakeRouter } from '@dev/stand-ins/fake-gateway';
import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { createFakeServices, type FakeServices } from '@dev/stand-ins/fake-services';
import { advanceUntilSettled, TEST_SERVER } from '@tests/support/speed-test-harness';

import { CHECKS } from './checks';

let services: FakeServices;
let iperf3Server: ReturnType<typeof addFakeIperf3Server>;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  services.probeClient.setState({ nearestRegion: PROBE_REGIONS[0] });
  iperf3Server = addFakeIperf3Server(services.sockets, TEST_SERVER);
  addFakeRouter(services, { rttMs: 2 });
});

function runCheck(checkName: string) {
  const check = CHECKS.find(({ name }) => name === checkName)!;
  const { signal } = new AbortController();
  return advanceUntilSettled(check.runCheck({ services, server: TEST_SERVER, signal }));
}

describe('the self-test checks', () => {
  it.each(CHECKS.map(({ name }) => name))('%s passes on a working phone', async (name) => {
    await expect(runCheck(name)).resolves.toMatch(/\w/);
  });

  it('Clipboard fails when a write has no effect', async () => {
    services.clipboard.writeText = async () => {};
    await expect(runCheck('Clipboard')).rejects.toThrow('does not hold the copied text');
  });

  it.each([1, 500])(
    'Probe time fails for a %d ms probe beside a 10 ms connect',
    async (delayMs) => {
      services.probeClient.setState({ delayMs });
      await expect(runCheck('Probe time')).rejects.toThrow('expected similar times');
    },
  );

  it.each([
    ['ignores the rotation', { height: 2, base64: 'AAAA' }, 'expected 4 × 8'],
    ['keeps the metadata', { height: 8, base64: btoa('private note') }, 'kept its metadata'],
  ])('Image encoding fails when the encoder %s', async (_, image, expectedMessage) => {
    services.imageService.encodeImage = async () => ({ uri: 'file:///a.jpg', width: 4, ...image });
    await expect(runCheck('Image encoding')).rejects.toThrow(expectedMessage);
  });

  it('Network fails on cellular', async () => {
    services.networkMonitor.setNetworkType('cellular');
    await expect(runCheck('Network')).rejects.toThrow('Network type is cellular');
  });

  it('Access point describes the address and band', async () => {
    services.networkMonitor.readAccessPoint = async () => ({
      accessPointId: 'a4:2b:b0:0:11:22',
      band: '5',
    });
    await expect(runCheck('Access point')).resolves.toBe('a4:2b:b0:0:11:22, 5 GHz');
  });

  it('Access point fails for a malformed address', async () => {
    services.networkMonitor.readAccessPoint = async () => ({ accessPointId: 'any', band: null });
    await expect(runCheck('Access point')).rejects.toThrow('accessPointId=any');
  });

  it('Gateway fails without an address', async () => {
    services.gatewayLocator.endpoints.length = 0;
    await expect(runCheck('Gateway')).rejects.toThrow('No gateway address');
  });

  it('TCP download fails with the reason of the speed test', async () => {
    services.sockets.hostsByName.delete(TEST_SERVER.host);
    await expect(runCheck('TCP download')).rejects.toThrow('Speed test failed: refused');
  });

  it('UDP upload fails when less than its target rate arrives', async () => {
    iperf3Server.behavior.upMbps = 2;
    await expect(runCheck('UDP upload')).rejects.toThrow('of 5 Mbit/s arrived');
  });

  it.each([
    ['outage', 'status=error'],
    ['throttled', 'timeoutMs=15000'],
  ] as const)('Video playback fails for condition=%s', async (condition, expectedMessage) => {
    services.videoPlayer.setState({ condition });
    await expect(runCheck('Video playback')).rejects.toThrow(expectedMessage);
  });

  it('Video playback stops its stream', async () => {
    await runCheck('Video playback');
    expect(services.videoPlayer.getState().isStreamOpen).toBe(false);
  });

  it('File append and move fails when an append overwrites', async () => {
    services.fileStore.appendText = services.fileStore.writeText;
    await expect(runCheck('File append and move')).rejects.toThrow('The moved file holds');
  });

  it('File append and move leaves no file', async () => {
    await runCheck('File append and move');
    expect(services.fileStore.textsByPath.size).toBe(0);
  });

  it('Location fix fails without reception', async () => {
    services.locationProvider.setState({ hasReception: false });
    await expect(runCheck('Location fix')).rejects.toThrow('No fix');
  });
});
