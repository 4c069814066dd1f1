import { createStore, type StoreApi } from 'zustand/vanilla';

import { systemClock } from '@/lib/utils/clock';
import type { Services } from '@/modules/app/services';
import type { AppVisibility } from '@/modules/device/device-state';

import { createFakeCloudServices } from './cloud/fake-cloud-services';
import { DEFAULT_LOCALE } from './default-locale';
import {
  createFakeClipboard,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLinkOpener,
  type FakeHaptics,
  type FakeKeepAwake,
  type FakeLinkOpener,
} from './fake-device-actions';
import { createFakeFileSharer, type FakeFileSharer } from './fake-file-sharer';
import { createFakeFileStore, type FakeFileStore } from './fake-file-store';
import { createFakeGatewayLocator, type FakeGatewayLocator } from './fake-gateway';
import { createFakeImageService, type FakeImageService } from './fake-image-service';
import { createFakeLocationProvider, type FakeLocationProvider } from './fake-location-provider';
import { createFakeLogger, type FakeLogger } from './fake-logger';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './fake-network-monitor';
import { createFakePdfPrinter, type FakePdfPrinter } from './fake-pdf-printer';
import {
  createFakeBattery,
  createFakeScreenDimmer,
  type FakeBattery,
  type FakeScreenDimmer,
} from './fake-power';
import { createFakeProbeClient, type FakeProbeClient } from './fake-probe-client';
import { createFakeServerDirectory } from './fake-server-directory';
import { createFakeSockets, type FakeSockets } from './fake-sockets';
import { createFakeSpeech, type FakeSpeech } from './fake-speech';
import { createFakeVideoPlayer, type FakeVideoPlayer } from './fake-video-player';
import { fakeViewCapturer } from './fake-view-capturer';

/** Services with the extra methods by which tests and the dev panel control them. */
export type FakeServices = Services & {
  logger: FakeLogger;
  fileStore: FakeFileStore;
  fileSharer: FakeFileSharer;
  pdfPrinter: FakePdfPrinter;
  imageService: FakeImageService;
  networkMonitor: FakeNetworkMonitor;
  sockets: FakeSockets;
  gatewayLocator: FakeGatewayLocator;
  visibilityMonitor: StoreApi<AppVisibility>;
  keepAwake: FakeKeepAwake;
  screenDimmer: FakeScreenDimmer;
  battery: FakeBattery;
  haptics: FakeHaptics;
  linkOpener: FakeLinkOpener;
  locationProvider: FakeLocationProvider;
  probeClient: FakeProbeClient;
  videoPlayer: FakeVideoPlayer;
  speech: FakeSpeech;
};

/** A phone on Wi-Fi with an empty disk. Nothing in it performs I/O. */
export function createFakeServices(): FakeServices {
  const networkMonitor = createFakeNetworkMonitor();
  return {
    appVersion: '1.1.0',
    deviceModel: 'Google Pixel 9',
    locale: DEFAULT_LOCALE,
    clock: systemClock,
    logger: createFakeLogger(),
    createId: () => crypto.randomUUID(),
    fileStore: createFakeFileStore(),
    fileSharer: createFakeFileSharer(),
    pdfPrinter: createFakePdfPrinter(),
    imageService: createFakeImageService(),
    viewCapturer: fakeViewCapturer,
    networkMonitor,
    sockets: createFakeSockets(systemClock),
    gatewayLocator: createFakeGatewayLocator(),
    serverDirectory: createFakeServerDirectory(),
    visibilityMonitor: createStore<AppVisibility>(() => 'foreground'),
    keepAwake: createFakeKeepAwake(),
    screenDimmer: createFakeScreenDimmer(),
    battery: createFakeBattery(),
    haptics: createFakeHaptics(),
    clipboard: createFakeClipboard(),
    linkOpener: createFakeLinkOpener(),
    splashScreen: { hideSplashScreen: () => {} },
    locationProvider: createFakeLocationProvider(systemClock),
    probeClient: createFakeProbeClient(systemClock),
    videoPlayer: createFakeVideoPlayer(systemClock, networkMonitor),
    speech: createFakeSpeech(),
    ...createFakeCloudServices(),
  };
}
