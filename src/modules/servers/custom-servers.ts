import type { Server } from '@/modules/model/server';
import type { Settings } from '@/modules/model/settings';

import { createAddressKey } from './server-address';
import type { ServerFormOutput } from './server-form';

export type ServerSettings = Pick<Settings, 'customServers' | 'selectedServerId'>;

export function createCustomServer(id: string, fields: ServerFormOutput): Server {
  return {
    id,
    ...fields,
    city: null,
    countryCode: null,
    continent: null,
    supportsUdp: true,
    builtIn: false,
  };
}

/** Returns another server with the address that `server` is about to get, or null. */
export function findDuplicateServer(
  customServers: readonly Server[],
  server: Server,
): Server | null {
  const addressKey = createAddressKey(server);
  const matches = customServers.filter((other) => createAddressKey(other) === addressKey);
  // Stored duplicates can still be renamed.
  return matches.some(({ id }) => id === server.id) ? null : (matches[0] ?? null);
}

/** Replaces the server with the same id, or adds `server` and selects it. */
export function saveCustomServer(
  { customServers, selectedServerId }: ServerSettings,
  server: Server,
): ServerSettings {
  if (!customServers.some(({ id }) => id === server.id)) {
    return { customServers: [...customServers, server], selectedServerId: server.id };
  }
  return {
    customServers: customServers.map((storedServer) =>
      storedServer.id === server.id ? { ...storedServer, ...server } : storedServer,
    ),
    selectedServerId,
  };
}

/** Removing the selected server clears the selection, so that a nearby server is chosen again. */
export function removeCustomServer(
  { customServers, selectedServerId }: ServerSettings,
  serverId: string,
): ServerSettings {
  return {
    customServers: customServers.filter(({ id }) => id !== serverId),
    selectedServerId: selectedServerId === serverId ? null : selectedServerId,
  };
}
