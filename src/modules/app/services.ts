import type { Clock } from '@/lib/utils/clock';
import type { AccountService } from '@/modules/account/account-service';
import type {
  Clipboard,
  Haptics,
  KeepAwake,
  LinkOpener,
  Speech,
  SplashScreen,
  ViewCapturer,
} from '@/modules/device/device-actions';
import type {
  GatewayLocator,
  Locale,
  NetworkMonitor,
  VisibilityMonitor,
} from '@/modules/device/device-state';
import type { FileSharer } from '@/modules/device/file-sharer';
import type { ImageService } from '@/modules/device/image-service';
import type { LocationProvider } from '@/modules/device/location-provider';
import type { Logger } from '@/modules/device/logger';
import type { PdfPrinter } from '@/modules/device/pdf-printer';
import type { Battery, ScreenDimmer } from '@/modules/device/power';
import type { VideoPlayer } from '@/modules/device/video-player';
import type { ProbeClient } from '@/modules/network/probe/probe';
import type { Sockets } from '@/modules/network/sockets/sockets';
import type { ServerDirectory } from '@/modules/servers/server-directory';
import type { FileStore } from '@/modules/storage/file-store';
import type { SyncBackend } from '@/modules/sync/sync-backend';

/** Everything that the app needs from outside JavaScript. An entry point provides it. */
export type Services = {
  appVersion: string;
  /** Such as "Apple iPhone 15". Null when the phone does not say. */
  deviceModel: string | null;
  locale: Locale;
  clock: Clock;
  logger: Logger;
  createId: () => string;
  fileStore: FileStore;
  fileSharer: FileSharer;
  pdfPrinter: PdfPrinter;
  imageService: ImageService;
  viewCapturer: ViewCapturer;
  networkMonitor: NetworkMonitor;
  sockets: Sockets;
  gatewayLocator: GatewayLocator;
  serverDirectory: ServerDirectory;
  visibilityMonitor: VisibilityMonitor;
  keepAwake: KeepAwake;
  screenDimmer: ScreenDimmer;
  battery: Battery;
  haptics: Haptics;
  clipboard: Clipboard;
  linkOpener: LinkOpener;
  splashScreen: SplashScreen;
  locationProvider: LocationProvider;
  probeClient: ProbeClient;
  videoPlayer: VideoPlayer;
  speech: Speech;
  accountService: AccountService;
  syncBackend: SyncBackend;
};
