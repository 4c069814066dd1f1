import type { Clock } from '@/lib/utils/clock';
import type { AccountService } from '@/modules/account/account-service';
import type { KeepAwake } from '@/modules/active-run/active-run-store';
import type { Haptics, LinkOpener } from '@/modules/device/device-actions';
import type { NetworkMonitor, VisibilityMonitor } from '@/modules/device/device-state';
import type { FileSharer } from '@/modules/export/file-sharer';
import type { Locale } from '@/modules/format/locale';
import type { ProbeClient } from '@/modules/latency/probe';
import type { LocationProvider } from '@/modules/location/location-provider';
import type { Sockets } from '@/modules/sockets/sockets';
import type { GatewayLocator } from '@/modules/speed-test/router';
import type { FileStore } from '@/modules/storage/file-store';
import type { Speech } from '@/modules/survey/spoken-alerts';
import type { VideoPlayer } from '@/modules/survey/video-player';
import type { SyncBackend } from '@/modules/sync/sync-backend';

/** Everything that the app needs from outside JavaScript. An entry point provides it. */
export type Services = {
  appVersion: string;
  locale: Locale;
  clock: Clock;
  createId: () => string;
  fileStore: FileStore;
  fileSharer: FileSharer;
  networkMonitor: NetworkMonitor;
  sockets: Sockets;
  gatewayLocator: GatewayLocator;
  visibilityMonitor: VisibilityMonitor;
  keepAwake: KeepAwake;
  haptics: Haptics;
  linkOpener: LinkOpener;
  locationProvider: LocationProvider;
  probeClient: ProbeClient;
  videoPlayer: VideoPlayer;
  speech: Speech;
  accountService: AccountService;
  syncBackend: SyncBackend;
};
