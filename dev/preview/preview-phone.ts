import { browserLocalPersistence } from 'firebase/auth';

import { deviceLogger } from '@/lib/device/logger';
import { createHttpProbeClient } from '@/lib/device/probe-client';
import { deviceViewCapturer } from '@/lib/device/view-capturer';
import { createCloudServices } from '@/lib/firebase/cloud-services';
import type { Services } from '@/modules/app/services';
import { createStores, type Stores } from '@/modules/app/stores';
import { createSelfTestStore, type SelfTestStore } from '@dev/device/self-test/self-test-store';
import { createEmulatorClients } from '@dev/emulators/emulator-clients';
import { createEmulatorFunctionUrlResolver } from '@dev/emulators/emulator-settings';
import { LOOPBACK_HOST } from '@dev/endpoints';
import { createPreviewLink, type LinkServices, type LinkStore } from '@dev/link/preview-link';
import { createFakeFileSharer } from '@dev/stand-ins/fake-file-sharer';
import { createFakeHomeWifi, type HomeWifiStore } from '@dev/stand-ins/fake-home-wifi';
import { createFakeProbeClient } from '@dev/stand-ins/fake-probe-client';
import { buildServer } from '@dev/stand-ins/fake-server-directory';
import { createFakeServices, type FakeServices } from '@dev/stand-ins/fake-services';

import { loadBrowserFileStore } from './browser-file-store';
import { browserImageService } from './browser-image-service';
import { createBrowserShareSheet } from './browser-share-sheet';

/** The running app, as the dev panel and browser tests control it. */
export type PreviewPhone = {
  services: Omit<FakeServices, keyof LinkServices | 'logger' | 'imageService'> &
    LinkServices &
    Pick<Services, 'logger' | 'imageService'>;
  stores: Stores;
  linkStore: LinkStore;
  homeWifiStore: HomeWifiStore;
  selfTestStore: SelfTestStore;
};

declare global {
  interface Window {
    previewPhone: PreviewPhone;
  }
}

export async function createPreviewPhone(): Promise<PreviewPhone> {
  const fakeServices = createFakeServices();
  const { linkStore, ...linkServices } = createPreviewLink(
    fakeServices.networkMonitor,
    () => stores.settingsStore.getState().settings.customServers,
  );
  const emulatorProbeClient = createHttpProbeClient(
    createEmulatorFunctionUrlResolver(LOOPBACK_HOST),
    fakeServices.networkMonitor,
  );
  const services = {
    ...fakeServices,
    ...linkServices,
    ...createCloudServices(createEmulatorClients(LOOPBACK_HOST, browserLocalPersistence)),
    logger: deviceLogger,
    fileStore: await loadBrowserFileStore(),
    fileSharer: createFakeFileSharer(createBrowserShareSheet(fakeServices.pdfPrinter)),
    imageService: browserImageService,
    viewCapturer: deviceViewCapturer,
    probeClient: createFakeProbeClient(fakeServices.clock, emulatorProbeClient),
  };
  linkStore.subscribe(({ isInternetDown }, previousConditions) => {
    if (isInternetDown === previousConditions.isInternetDown) return;
    services.probeClient.setState({ lossPercent: isInternetDown ? 100 : 0 });
  });
  const stores: Stores = createStores(services);
  const selfTestStore = createSelfTestStore({
    services: { ...services, probeClient: emulatorProbeClient },
    server: buildServer('Your computer'),
    activeRunStore: stores.activeRunStore,
  });
  const homeWifiStore = createFakeHomeWifi(stores.surveyStore, linkStore, services.networkMonitor);
  return { services, stores, linkStore, homeWifiStore, selfTestStore };
}
