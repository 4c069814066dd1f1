import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceAuthPersistence } from '@/lib/device/auth-persistence';
import { createDeviceServices } from '@/lib/device/device-services';
import { getDeviceMapView } from '@/lib/device/map-view';
import { createHttpProbeClient } from '@/lib/device/probe-client';
import { createDeviceVideoPlayer } from '@/lib/device/video-player';
import { DeviceVideoView } from '@/lib/device/video-view';
import { createCloudServices } from '@/lib/firebase/cloud-services';
import { createFirebaseClients } from '@/lib/firebase/firebase-clients';
import {
  readFirebaseSettings,
  createFunctionUrlResolver,
  DEFAULT_FUNCTION_REGION,
} from '@/lib/firebase/firebase-settings';
import { systemClock } from '@/lib/utils/clock';
import { createStores } from '@/modules/app/stores';
import { createServerDirectory } from '@/modules/servers/server-directory';

const firebaseSettings = readFirebaseSettings();
const firebaseClients = createFirebaseClients(firebaseSettings, createDeviceAuthPersistence());
const getFunctionUrl = createFunctionUrlResolver(firebaseSettings.projectId);
const videoStreamUrl =
  process.env.EXPO_PUBLIC_VIDEO_STREAM_URL ||
  getFunctionUrl(DEFAULT_FUNCTION_REGION, 'serveVideoStream');

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  ...createCloudServices(firebaseClients),
  probeClient: createHttpProbeClient(getFunctionUrl, deviceServices.networkMonitor),
  videoPlayer: createDeviceVideoPlayer(videoStreamUrl),
  serverDirectory: createServerDirectory({
    url: getFunctionUrl(DEFAULT_FUNCTION_REGION, 'iperf'),
    fetch,
    clock: systemClock,
  }),
};
const stores = createStores(services);
const nativeViews = { MapView: getDeviceMapView(), VideoView: DeviceVideoView };

registerRootComponent(() => createElement(App, { services, stores, nativeViews }));
