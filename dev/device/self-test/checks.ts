import { createDeferred } from '@/lib/utils/deferred';
import { applyTimeout, waitForDelay } from '@/lib/utils/timeouts';
import type { Services } from '@/modules/app/services';
import { PAGE_LAYOUTS } from '@/modules/export/report/page-layout';
import { getCurrentFix } from '@/modules/location/current-fix';
import { runSpeedTest } from '@/modules/measurement/speed-test/run-speed-test';
import type { Server } from '@/modules/model/server';
import {
  DURATION_RANGE_S,
  type SpeedTestOptions,
  type TransferDirection,
} from '@/modules/model/speed-result';
import { sendProbe, warmUpRegion } from '@/modules/network/probe/probe';
import { PROBE_REGIONS } from '@/modules/network/probe/probe-service';
import { findRouter } from '@/modules/network/router/router';
import { measureRoundTrip } from '@/modules/network/sockets/round-trip';
import { EMULATOR_PORTS } from '@dev/endpoints';
import { ROTATED_PHOTO } from '@dev/sample-data/rotated-photo';

const ROUND_TRIP_COUNT = 5;
/** A connect is timed in JavaScript and a probe natively, so on a LAN the probe can be quicker. */
const MIN_PROBE_TO_CONNECT_RATIO = 0.25;
/** Allows for the time that the emulator takes to run the function. */
const MAX_PROBE_OVERHEAD_MS = 100;
const MIN_TCP_MBPS = 1;
const UDP_TARGET_MBPS = 5;
const MAX_UDP_ERROR_RATIO = 0.1;
const FIX_ATTEMPT_COUNT = 5;
const DIMMED_DURATION_MS = 1500;
const PLAYBACK_TIMEOUT_MS = 15_000;
const BSSID_PATTERN = /^[\da-f]{1,2}(:[\da-f]{1,2}){5}$/i;

export type CheckContext = {
  services: Services;
  /** The iperf3 server on the computer that also runs the emulators. */
  server: Server;
  signal: AbortSignal;
};

export type Check = {
  name: string;
  /** Resolves to a description of what it read, or rejects with the cause of the failure. */
  runCheck: (context: CheckContext) => Promise<string>;
};

function assertCondition(condition: boolean, message: string): asserts condition {
  if (!condition) throw new Error(message);
}

async function checkNetwork({ services: { networkMonitor } }: CheckContext): Promise<string> {
  await networkMonitor.refreshState();
  const { type, carrierOrSsid, ipAddress } = networkMonitor.getState();
  assertCondition(type === 'wifi', `Network type is ${type}; expected wifi`);
  assertCondition(ipAddress !== null, 'Wi-Fi has no IP address');
  return `Wi-Fi, ${carrierOrSsid ?? 'name withheld'}, ${ipAddress}`;
}

async function checkGateway({ services, signal }: CheckContext): Promise<string> {
  const [gateway] = await services.gatewayLocator.getGatewayEndpoints();
  assertCondition(gateway !== undefined, 'No gateway address');
  const router = await findRouter(services, signal);
  assertCondition(router !== null, `${gateway.host} answers on no port`);
  return `${router.host} answers on port ${router.port}`;
}

async function checkProbeTime({ services, server, signal }: CheckContext): Promise<string> {
  const [region] = PROBE_REGIONS;
  const endpoint = { host: server.host, port: EMULATOR_PORTS.functions };
  let minProbeMs = Infinity;
  let minConnectMs = Infinity;

  await warmUpRegion(services, region);
  for (let index = 0; index < ROUND_TRIP_COUNT; index += 1) {
    const { latencyMs, probeFailure } = await sendProbe(services, region);
    assertCondition(latencyMs !== null, `Probe failed: ${probeFailure}`);
    const connectMs = await measureRoundTrip(services, endpoint, signal);
    assertCondition(connectMs !== null, `Connect to ${endpoint.host}:${endpoint.port} failed`);
    minProbeMs = Math.min(minProbeMs, latencyMs);
    minConnectMs = Math.min(minConnectMs, connectMs);
  }

  const description = `Probe ${minProbeMs.toFixed(1)} ms, TCP connect ${minConnectMs.toFixed(1)} ms`;
  assertCondition(
    minProbeMs >= minConnectMs * MIN_PROBE_TO_CONNECT_RATIO &&
      minProbeMs <= minConnectMs + MAX_PROBE_OVERHEAD_MS,
    `${description}; expected similar times`,
  );
  return description;
}

async function measureThroughputMbps(
  { services, server, signal }: CheckContext,
  mode: SpeedTestOptions['mode'],
  direction: TransferDirection,
): Promise<number> {
  const { failureReason, result } = await runSpeedTest(services, {
    server,
    options: {
      mode,
      direction,
      streamCount: 1,
      durationS: DURATION_RANGE_S.min,
      udpTargetMbps: UDP_TARGET_MBPS,
    },
    // Not Wi-Fi, because the router has its own check.
    networkType: 'other',
    signal,
  });
  const mbps = direction === 'download' ? result.downMbps : result.upMbps;
  assertCondition(failureReason === null && mbps !== null, `Speed test failed: ${failureReason}`);
  return mbps;
}

async function checkTcp(context: CheckContext, direction: TransferDirection): Promise<string> {
  const mbps = await measureThroughputMbps(context, 'tcp', direction);
  const description = `${mbps.toFixed(1)} Mbit/s`;
  assertCondition(mbps >= MIN_TCP_MBPS, `${description}; expected at least ${MIN_TCP_MBPS}`);
  return description;
}

async function checkUdp(context: CheckContext, direction: TransferDirection): Promise<string> {
  const mbps = await measureThroughputMbps(context, 'udp', direction);
  const description = `${mbps.toFixed(1)} of ${UDP_TARGET_MBPS} Mbit/s arrived`;
  assertCondition(Math.abs(mbps / UDP_TARGET_MBPS - 1) <= MAX_UDP_ERROR_RATIO, description);
  return description;
}

async function checkVideoPlayback({ services }: CheckContext): Promise<string> {
  const playbackStart = createDeferred();
  const bufferedPosition = createDeferred<number>();
  const stopPlayback = services.videoPlayer.playStream(services.createId(), {
    onStatusChange: (status) => {
      if (status === 'playing') playbackStart.resolve();
      if (status === 'error') playbackStart.reject(new Error('The player has status=error'));
    },
    onBufferedPosition: (positionS) => {
      if (positionS > 0) bufferedPosition.resolve(positionS);
    },
  });
  const [positionS] = await applyTimeout(
    services.clock,
    Promise.all([bufferedPosition.promise, playbackStart.promise]),
    PLAYBACK_TIMEOUT_MS,
  ).finally(stopPlayback);
  return `Playing, with ${positionS.toFixed(1)} s downloaded`;
}

async function checkFileStore({ services: { fileStore } }: CheckContext): Promise<string> {
  const sourcePath = 'self-test/source.txt';
  const destinationPath = 'self-test/destination.txt';
  try {
    fileStore.writeText(destinationPath, 'previous text');
    fileStore.writeText(sourcePath, 'Küche\n');
    fileStore.appendText(sourcePath, '寝室 🛏\n');
    fileStore.moveFile(sourcePath, destinationPath);

    const text = await fileStore.readText(destinationPath);
    assertCondition(text === 'Küche\n寝室 🛏\n', `The moved file holds ${JSON.stringify(text)}`);
    const fileNames = fileStore.listFileNames('self-test').join(', ');
    assertCondition(fileNames === 'destination.txt', `The directory lists "${fileNames}"`);
    return 'Non-ASCII text is intact';
  } finally {
    fileStore.deleteFile(sourcePath);
    fileStore.deleteFile(destinationPath);
  }
}

async function checkClipboard({
  services: { clipboard, createId },
}: CheckContext): Promise<string> {
  const expectedText = `Küche 寝室 ${createId()}`;
  await clipboard.writeText(expectedText);
  const text = await clipboard.readText();
  assertCondition(text === expectedText, 'The clipboard does not hold the copied text');
  return 'Copied text reads back';
}

async function checkImageEncoding({ services: { imageService } }: CheckContext): Promise<string> {
  const { uri, width, height, base64 } = await imageService.encodeImage(ROTATED_PHOTO.uri, {
    width: 4,
    mimeType: 'image/jpeg',
  });
  imageService.deleteTemporaryFiles([uri]);
  assertCondition(width === 4 && height === 8, `The image is ${width} × ${height}; expected 4 × 8`);
  assertCondition(!atob(base64).includes(ROTATED_PHOTO.metadata), 'The image kept its metadata');
  return 'Upright, scaled and without metadata';
}

async function checkPdfPrinter({ services: { pdfPrinter } }: CheckContext): Promise<string> {
  const base64 = await pdfPrinter.printToPdf({
    html: '<p>Küche 寝室</p>',
    pageLayout: PAGE_LAYOUTS.a4,
  });
  const content = atob(base64);
  assertCondition(content.startsWith('%PDF-'), 'The printed file has no PDF header');
  return `A PDF of ${content.length} bytes`;
}

function checkDeviceModel({ services: { deviceModel } }: CheckContext): Promise<string> {
  return deviceModel === null
    ? Promise.reject(new Error('The phone reports no model'))
    : Promise.resolve(deviceModel);
}

async function checkLocation({ services, signal }: CheckContext): Promise<string> {
  const access = await services.locationProvider.requestAccess();
  assertCondition(access === 'granted', `Location access is ${access}; expected granted`);

  for (let attempt = 0; attempt < FIX_ATTEMPT_COUNT && !signal.aborted; attempt += 1) {
    const fix = await getCurrentFix(services);
    if (fix === null) continue;
    const { lat, lon, accuracyM } = fix;
    assertCondition(accuracyM !== null && accuracyM > 0, `The fix has accuracyM=${accuracyM}`);
    return `${lat.toFixed(4)}, ${lon.toFixed(4)}, within ${accuracyM.toFixed(0)} m`;
  }
  throw new Error(`No fix in ${FIX_ATTEMPT_COUNT} attempts`);
}

async function checkAccessPoint({ services: { networkMonitor } }: CheckContext): Promise<string> {
  const { accessPointId, band } = await networkMonitor.readAccessPoint();
  if (accessPointId === null) return 'Address withheld';
  assertCondition(BSSID_PATTERN.test(accessPointId), `accessPointId=${accessPointId} is no BSSID`);
  return `${accessPointId}, ${band === null ? 'band withheld' : `${band} GHz`}`;
}

async function checkBattery({ services: { battery } }: CheckContext): Promise<string> {
  const { levelPercent, isPluggedIn } = await battery.readState();
  assertCondition(
    levelPercent !== null && levelPercent > 0 && levelPercent <= 100,
    `The battery has levelPercent=${levelPercent}; expected 1 to 100`,
  );
  return `${levelPercent}%, ${isPluggedIn ? 'plugged in' : 'unplugged'}`;
}

/** Only a person can see the backlight, so the result says what to expect. */
async function checkScreenDimmer({ services, signal }: CheckContext): Promise<string> {
  services.screenDimmer.setDimmed(true);
  await waitForDelay(services.clock, DIMMED_DURATION_MS, signal);
  services.screenDimmer.setDimmed(false);
  return 'Check by eye: the screen dimmed, and is now as bright as before';
}

/** They run in this order, one at a time. A new adapter adds its check here. */
export const CHECKS: Check[] = [
  { name: 'Network', runCheck: checkNetwork },
  { name: 'Gateway', runCheck: checkGateway },
  { name: 'Probe time', runCheck: checkProbeTime },
  { name: 'TCP download', runCheck: (context) => checkTcp(context, 'download') },
  { name: 'TCP upload', runCheck: (context) => checkTcp(context, 'upload') },
  { name: 'UDP download', runCheck: (context) => checkUdp(context, 'download') },
  { name: 'UDP upload', runCheck: (context) => checkUdp(context, 'upload') },
  { name: 'Video playback', runCheck: checkVideoPlayback },
  { name: 'File append and move', runCheck: checkFileStore },
  { name: 'Clipboard', runCheck: checkClipboard },
  { name: 'Image encoding', runCheck: checkImageEncoding },
  { name: 'PDF printing', runCheck: checkPdfPrinter },
  { name: 'Phone model', runCheck: checkDeviceModel },
  { name: 'Battery', runCheck: checkBattery },
  { name: 'Screen dimming', runCheck: checkScreenDimmer },
  { name: 'Location fix', runCheck: checkLocation },
  // Needs the location access that the previous check requests.
  { name: 'Access point', runCheck: checkAccessPoint },
];
