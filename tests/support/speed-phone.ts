import type { Services } from '@/modules/app/services';
import { DEFAULT_SETTINGS, type Settings } from '@/modules/model/settings';
import type { SpeedTestOptions } from '@/modules/model/speed-result';
import { createSettingsStore } from '@/modules/settings/settings-store';
import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { buildServer, createFakeServerDirectory } from '@dev/stand-ins/fake-server-directory';
import { createFakeServices } from '@dev/stand-ins/fake-services';

/** A phone whose list holds two scripted servers: "Far" at 40 ms, then "Near" at 10 ms. */
export function createSpeedPhone() {
  const far = buildServer('Far', { host: 'far.test', supportsUdp: false });
  const near = buildServer('Near', { host: 'near.test' });
  const services = {
    ...createFakeServices(),
    serverDirectory: createFakeServerDirectory([far, near]),
  };
  const farServer = addFakeIperf3Server(services.sockets, far);
  const nearServer = addFakeIperf3Server(services.sockets, near);
  farServer.behavior.rttMs = 40;
  return { services, farServer, nearServer };
}

/** Writes `settings` to the file store, as an earlier launch of the app would have. */
export function storeSettings(services: Services, settings: Partial<Settings>) {
  createSettingsStore(services).getState().updateSettings(settings);
}

export function buildSpeedTestOptions(overrides: Partial<SpeedTestOptions>): SpeedTestOptions {
  return { ...DEFAULT_SETTINGS.speedTestOptions, ...overrides };
}
