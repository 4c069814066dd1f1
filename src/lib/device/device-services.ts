import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { manufacturer, modelName } from 'expo-device';
import { speak } from 'expo-speech';
import * as SplashScreen from 'expo-splash-screen';

import { systemClock } from '@/lib/utils/clock';
import type { Services } from '@/modules/app/services';

import { deviceBattery } from './battery';
import {
  deviceClipboard,
  deviceHaptics,
  deviceKeepAwake,
  deviceLinkOpener,
} from './device-actions';
import { createDeviceVisibilityMonitor, getDeviceLocale } from './device-state';
import { createDeviceFileSharer } from './file-sharer';
import { deviceFileStore } from './file-store';
import { deviceGatewayLocator } from './gateway-locator';
import { deviceImageService } from './image-service';
import { deviceLocationProvider } from './location-provider';
import { deviceLogger } from './logger';
import { createDeviceNetworkMonitor } from './network-monitor';
import { createDevicePdfPrinter } from './pdf-printer';
import { createDeviceScreenDimmer } from './screen-dimmer';
import { createDeviceSockets } from './sockets';
import { deviceViewCapturer } from './view-capturer';

/** The services that are the same against the deployed backend and against the emulators. */
type DeviceServices = Omit<
  Services,
  'accountService' | 'syncBackend' | 'serverDirectory' | 'probeClient' | 'videoPlayer'
>;

export function createDeviceServices(): DeviceServices {
  // By default, the splash screen hides while the app's root view is still empty.
  void SplashScreen.preventAutoHideAsync();

  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    deviceModel: [manufacturer, modelName].filter(Boolean).join(' ') || null,
    locale: getDeviceLocale(),
    clock: systemClock,
    logger: deviceLogger,
    createId: randomUUID,
    fileStore: deviceFileStore,
    fileSharer: createDeviceFileSharer(),
    pdfPrinter: createDevicePdfPrinter(),
    imageService: deviceImageService,
    viewCapturer: deviceViewCapturer,
    networkMonitor: createDeviceNetworkMonitor(),
    sockets: createDeviceSockets(),
    gatewayLocator: deviceGatewayLocator,
    visibilityMonitor: createDeviceVisibilityMonitor(),
    keepAwake: deviceKeepAwake,
    screenDimmer: createDeviceScreenDimmer(deviceLogger),
    battery: deviceBattery,
    haptics: deviceHaptics,
    clipboard: deviceClipboard,
    linkOpener: deviceLinkOpener,
    splashScreen: { hideSplashScreen: SplashScreen.hide },
    locationProvider: deviceLocationProvider,
    speech: {
      // In a separate audio session, iOS ducks music and navigation during the alert.
      speakText: (text) => speak(text, { language: 'en', useApplicationAudioSession: false }),
    },
  };
}
