import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { systemClock } from '@/lib/utils/clock';
import type { Services } from '@/modules/app/services';

import { deviceFileSharer } from './file-sharer';
import { deviceFileStore } from './file-store';
import { deviceGatewayLocator } from './gateway-locator';
import { deviceHaptics } from './haptics';
import { deviceKeepAwake } from './keep-awake';
import { deviceLinkOpener } from './link-opener';
import { getDeviceLocale } from './locale';
import { deviceLocationProvider } from './location-provider';
import { createDeviceNetworkMonitor } from './network-monitor';
import { createHttpProbeClient } from './probe-client';
import { createDeviceSockets } from './sockets';
import { deviceSpeech } from './speech';
import { createDeviceVideoPlayer } from './video-player';
import { deviceViewCapturer } from './view-capturer';
import { createDeviceVisibilityMonitor } from './visibility-monitor';

/** The URL of a Cloud Function, deployed or emulated. */
type GetFunctionUrl = (region: string, functionName: string) => string;

export function createDeviceServices(
  getFunctionUrl: GetFunctionUrl,
  videoStreamUrl: string,
): Omit<Services, 'accountService' | 'syncBackend' | 'serverDirectory'> {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    locale: getDeviceLocale(),
    clock: systemClock,
    createId: randomUUID,
    fileStore: deviceFileStore,
    fileSharer: deviceFileSharer,
    viewCapturer: deviceViewCapturer,
    networkMonitor: createDeviceNetworkMonitor(),
    sockets: createDeviceSockets(),
    gatewayLocator: deviceGatewayLocator,
    visibilityMonitor: createDeviceVisibilityMonitor(),
    keepAwake: deviceKeepAwake,
    haptics: deviceHaptics,
    linkOpener: deviceLinkOpener,
    locationProvider: deviceLocationProvider,
    probeClient: createHttpProbeClient(getFunctionUrl),
    videoPlayer: createDeviceVideoPlayer(videoStreamUrl),
    speech: deviceSpeech,
  };
}
