import type { PortRange, Server } from '@/modules/model/server';
import type { ServerDirectory } from '@/modules/servers/server-directory';
import { LOOPBACK_HOST } from '@dev/endpoints';
import { LINK_PORT_RANGES } from '@dev/link/link-ports';

/** A built-in server on loopback. Its name is also its id. */
export function buildServer(name: string, overrides: Partial<Server> = {}): Server {
  return {
    id: name,
    name,
    host: LOOPBACK_HOST,
    portRange: LINK_PORT_RANGES.working[0],
    city: 'Amsterdam',
    countryCode: 'NL',
    continent: 'Europe',
    supportsUdp: true,
    builtIn: true,
    ...overrides,
  };
}

/** Listed on another continent than the default locale, so that it is never preselected. */
function buildFaultyServer(name: string, portRange: PortRange): Server {
  return buildServer(name, { portRange, city: 'Sydney', countryCode: 'AU', continent: 'Oceania' });
}

const { working, udpBlocked, busy, notIperf3, unreachable, refused } = LINK_PORT_RANGES;

const LOOPBACK_SERVERS = [
  buildServer('Example Net'),
  buildServer('Example Fibre', { portRange: working[1], city: 'Rotterdam' }),
  buildServer('Example Cloud', { portRange: working[2], city: 'Frankfurt', countryCode: 'DE' }),
  buildServer('Example Hosting', {
    portRange: working[3],
    city: 'London',
    countryCode: 'GB',
    supportsUdp: false,
  }),
  buildFaultyServer('Blocks UDP', udpBlocked),
  buildFaultyServer('Always busy', busy),
  buildFaultyServer('Not iperf3', notIperf3),
  buildFaultyServer('Never answers', unreachable),
  buildFaultyServer('Refuses connections', refused),
];

/** Replaces the public servers, which development and tests must never contact. */
export function createFakeServerDirectory(servers = LOOPBACK_SERVERS): ServerDirectory {
  return { bundledServers: servers, fetchServers: async () => servers };
}
