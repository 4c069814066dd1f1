import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { systemClock } from '@/lib/utils/clock';
import type { Services } from '@/modules/app/services';

import { createDeviceFileSharer } from './file-sharer';
import { deviceFileStore } from './file-store';
import { deviceGatewayLocator } from './gateway-locator';
import { deviceHaptics } from './haptics';
import { deviceKeepAwake } from './keep-awake';
import { deviceLinkOpener } from './link-opener';
import { getDeviceLocale } from './locale';
import { deviceLocationProvider } from './location-provider';
import { deviceLogger } from './logger';
import { createDeviceNetworkMonitor } from './network-monitor';
import { createDeviceSockets } from './sockets';
import { deviceSpeech } from './speech';
import { createDeviceSplashScreen } from './splash-screen';
import { deviceViewCapturer } from './view-capturer';
import { createDeviceVisibilityMonitor } from './visibility-monitor';

/** The services that are the same against the deployed backend and against the emulators. */
type DeviceServices = Omit<
  Services,
  'accountService' | 'syncBackend' | 'serverDirectory' | 'probeClient' | 'videoPlayer'
>;

export function createDeviceServices(): DeviceServices {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    locale: getDeviceLocale(),
    clock: systemClock,
    logger: deviceLogger,
    createId: randomUUID,
    fileStore: deviceFileStore,
    fileSharer: createDeviceFileSharer(),
    viewCapturer: deviceViewCapturer,
    networkMonitor: createDeviceNetworkMonitor(),
    sockets: createDeviceSockets(),
    gatewayLocator: deviceGatewayLocator,
    visibilityMonitor: createDeviceVisibilityMonitor(),
    keepAwake: deviceKeepAwake,
    haptics: deviceHaptics,
    linkOpener: deviceLinkOpener,
    splashScreen: createDeviceSplashScreen(),
    locationProvider: deviceLocationProvider,
    speech: deviceSpeech,
  };
}
