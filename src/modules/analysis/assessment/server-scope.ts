import ipaddr from 'ipaddr.js';

import type { Server } from '@/modules/model/server';
import type { SpeedResult } from '@/modules/model/speed-result';

const LOCAL_ADDRESS_RANGES = ['private', 'uniqueLocal', 'linkLocal', 'loopback'];
const LOCAL_NAME_SUFFIXES = ['.local', '.localhost', '.home.arpa', '.internal', '.lan'];

export type ServerScope = 'internet' | 'local';

function isLocalHost(host: string): boolean {
  if (ipaddr.isValid(host)) return LOCAL_ADDRESS_RANGES.includes(ipaddr.process(host).range());
  const isSingleLabel = !host.includes('.');
  return isSingleLabel || LOCAL_NAME_SUFFIXES.some((suffix) => host.endsWith(suffix));
}

/** Only a custom server can be on the local network. */
export function getServerScope({
  isBuiltInServer,
  serverHost,
}: Pick<SpeedResult, 'isBuiltInServer' | 'serverHost'>): ServerScope {
  return !isBuiltInServer && isLocalHost(serverHost) ? 'local' : 'internet';
}

export function isLocalServer({ builtIn, host }: Server): boolean {
  return getServerScope({ isBuiltInServer: builtIn, serverHost: host }) === 'local';
}
