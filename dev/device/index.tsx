// The phone's real adapters, against the emulators and the iperf3 server on the developer's computer.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { App } from '@/App';
import { createDeviceAuthPersistence } from '@/lib/device/auth-persistence';
import { createDeviceServices } from '@/lib/device/device-services';
import { getDeviceMapView } from '@/lib/device/map-view';
import { createHttpProbeClient } from '@/lib/device/probe-client';
import { createDeviceVideoPlayer } from '@/lib/device/video-player';
import { DeviceVideoView } from '@/lib/device/video-view';
import { createCloudServices } from '@/lib/firebase/cloud-services';
import { DEFAULT_FUNCTION_REGION } from '@/lib/firebase/firebase-settings';
import { createStores } from '@/modules/app/stores';
import { createEmulatorClients } from '@dev/emulators/emulator-clients';
import { createEmulatorFunctionUrlResolver } from '@dev/emulators/emulator-settings';
import { DEVICE_IPERF3_PORT } from '@dev/endpoints';
import { buildServer, createFakeServerDirectory } from '@dev/stand-ins/fake-server-directory';

import { SelfTestModal } from './self-test/self-test-modal';
import { createSelfTestStore } from './self-test/self-test-store';

const hostUri = Constants.expoConfig?.hostUri;
if (hostUri === undefined) throw new Error('expoConfig.hostUri is missing; run npm run dev:device');

const host = new URL(`http://${hostUri}`).hostname;
const getFunctionUrl = createEmulatorFunctionUrlResolver(host);
const portRange = { first: DEVICE_IPERF3_PORT, last: DEVICE_IPERF3_PORT };
const server = buildServer('Your computer', { host, portRange, city: null });

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  ...createCloudServices(createEmulatorClients(host, createDeviceAuthPersistence())),
  probeClient: createHttpProbeClient(getFunctionUrl, deviceServices.networkMonitor),
  videoPlayer: createDeviceVideoPlayer(getFunctionUrl(DEFAULT_FUNCTION_REGION, 'serveVideoStream')),
  serverDirectory: createFakeServerDirectory([server]),
};
const stores = createStores(services);
const nativeViews = { MapView: getDeviceMapView(), VideoView: DeviceVideoView };

const selfTestStore = createSelfTestStore({
  services,
  server,
  activeRunStore: stores.activeRunStore,
});
void registerDevMenuItems([
  { name: 'Run self-test', callback: selfTestStore.getState().runSelfTest, shouldCollapse: true },
]);

registerRootComponent(() => (
  <>
    <App services={services} stores={stores} nativeViews={nativeViews} />
    <SelfTestModal store={selfTestStore} />
  </>
));
