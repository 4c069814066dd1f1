import type { PortRange } from '@/modules/model/server';

import { EMULATOR_PORTS } from '../endpoints';
import { GATEWAY_ENDPOINT, LINK_PORT_RANGES } from './link-ports';

/** What the relay does to the preview's traffic. A rate of 0 stops that direction. */
export type LinkConditions = {
  downMbps: number;
  upMbps: number;
  /** Caps both directions, like weak Wi-Fi between the phone and the router. */
  wifiMbps: number;
  /** Datagrams dropped at random, whatever the rate. */
  udpLossPercent: number;
  /** To the nearest server. */
  rttMs: number;
  routerRttMs: number;
  hasGateway: boolean;
  /** Nothing beyond the router answers a new connection or a probe. */
  isInternetDown: boolean;
  /** The router ignores connections to itself, and still forwards others. */
  isRouterSilent: boolean;
  /** Follows the phone's network type. */
  isOnline: boolean;
  /** Android then reports cellular, and routes LAN addresses over it, where nothing answers. */
  isWifiWithoutInternet: boolean;
};

export const DEFAULT_LINK_CONDITIONS: LinkConditions = {
  downMbps: 60,
  upMbps: 15,
  wifiMbps: 1000,
  udpLossPercent: 0,
  rttMs: 12,
  routerRttMs: 2,
  hasGateway: true,
  isInternetDown: false,
  isRouterSilent: false,
  isOnline: true,
  isWifiWithoutInternet: false,
};

/** For the working servers and then the one that blocks UDP, which is never the one to suggest. */
const SERVER_EXTRA_RTTS_MS = [0, 15, 70, 220, 280];

export function includesPort({ first, last }: PortRange, port: number): boolean {
  return port >= first && port <= last;
}

type Route = {
  oneWayDelayMs: number;
  /** The router is on the phone's side of the rate limit. */
  isRateLimited: boolean;
  dropsTcp: boolean;
  dropsUdp: boolean;
};

function getRttMs({ rttMs, routerRttMs }: LinkConditions, port: number): number {
  if (port === GATEWAY_ENDPOINT.port) return routerRttMs;
  // The browser's requests to the emulator bypass the relay, so its connects get no delay either.
  if (port === EMULATOR_PORTS.functions) return 0;
  const serverIndex = [...LINK_PORT_RANGES.working, LINK_PORT_RANGES.udpBlocked].findIndex(
    (range) => includesPort(range, port),
  );
  return rttMs + (SERVER_EXTRA_RTTS_MS[serverIndex] ?? 0);
}

export function getRoute(conditions: LinkConditions, port: number): Route {
  return {
    oneWayDelayMs: getRttMs(conditions, port) / 2,
    isRateLimited: port !== GATEWAY_ENDPOINT.port,
    dropsTcp: includesPort(LINK_PORT_RANGES.unreachable, port),
    dropsUdp: includesPort(LINK_PORT_RANGES.udpBlocked, port),
  };
}
