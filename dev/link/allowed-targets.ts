import { BlockList, isIP } from 'node:net';

import { LOOPBACK_HOST } from '../endpoints';

/** The /24 that exists only inside the network namespaces of `npm run bench:accuracy`. */
export const BENCHMARK_SUBNET_PREFIX = '10.77.0';

export type TargetPolicy = { allowBenchmarkNetwork?: boolean };

/** Returns the IP address for an allowed `host`, or null. It never performs a DNS look-up. */
export type TargetResolver = (host: string) => string | null;

export function createTargetResolver({ allowBenchmarkNetwork }: TargetPolicy = {}): TargetResolver {
  const allowedAddresses = new BlockList();
  allowedAddresses.addSubnet('127.0.0.0', 8);
  allowedAddresses.addAddress('::1', 'ipv6');
  if (allowBenchmarkNetwork) allowedAddresses.addSubnet(`${BENCHMARK_SUBNET_PREFIX}.0`, 24);

  return (host) => {
    if (host === 'localhost') return LOOPBACK_HOST;
    const version = isIP(host);
    if (version === 0) return null;
    return allowedAddresses.check(host, version === 6 ? 'ipv6' : 'ipv4') ? host : null;
  };
}
