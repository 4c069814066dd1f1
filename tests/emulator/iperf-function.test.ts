import { DEFAULT_FUNCTION_REGION } from '@/lib/firebase/firebase-settings';
import { systemClock } from '@/lib/utils/clock';
import { createServerDirectory } from '@/modules/servers/server-directory';
import { createEmulatorFunctionUrlResolver } from '@dev/emulators/emulator-settings';
import { LOOPBACK_HOST } from '@dev/endpoints';

const url = createEmulatorFunctionUrlResolver(LOOPBACK_HOST)(DEFAULT_FUNCTION_REGION, 'iperf');

describe('iperf function', () => {
  // The emulator's cold start can exceed the app's timeout on a busy machine.
  beforeAll(() => fetch(url));

  it('serves the list that the app bundles', async () => {
    const { bundledServers, fetchServers } = createServerDirectory({
      url,
      fetch,
      clock: systemClock,
    });
    expect(await fetchServers()).toEqual(bundledServers);
  });

  it('refuses methods other than GET', async () => {
    expect((await fetch(url, { method: 'POST' })).status).toBe(405);
  });
});
