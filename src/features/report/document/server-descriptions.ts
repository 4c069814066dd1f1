import type { Server } from '@/modules/model/server';
import type { Test } from '@/modules/model/test-record';

type UsedServer = { name: string; host?: string; city?: string | null; builtIn?: boolean };

/** A survey stores only its server's ID and name, and that server can have left the list. */
function findUsedServer(test: Test, server: Server | undefined): UsedServer | null {
  if (test.type === 'speed') {
    const { serverName, serverHost, isBuiltInServer } = test.speedResult;
    return { ...server, name: serverName, host: serverHost, builtIn: isBuiltInServer };
  }
  const name = test.surveySummary.serverName ?? server?.name;
  return name === undefined ? null : { ...server, name };
}

/** Omits the name too, because a server is often named by its address. */
function describeAnonymously({ builtIn, city }: UsedServer): string {
  if (builtIn === undefined) return 'An iperf3 server';
  if (!builtIn) return 'An iperf3 server that the author chose';
  return city ? `A public iperf3 server in ${city}` : 'A public iperf3 server';
}

function describeWithAddress({ name, host }: UsedServer): string {
  return host === undefined || name.includes(host) ? name : `${name} (${host})`;
}

/** Describes each speed server of `tests` once. */
export function listServerDescriptions(
  tests: readonly Test[],
  servers: readonly Server[],
  includesAddresses: boolean,
): string[] {
  const serversById = new Map<string | null, Server>(servers.map((server) => [server.id, server]));
  const descriptions = tests
    .flatMap((test) => findUsedServer(test, serversById.get(test.serverId)) ?? [])
    .map(includesAddresses ? describeWithAddress : describeAnonymously);
  return [...new Set(descriptions)];
}
