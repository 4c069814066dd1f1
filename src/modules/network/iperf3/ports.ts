import type { PortRange } from '@/modules/model/server';

/** The most ports that a test tries, and so the most that a server's range may have. */
export const MAX_PORT_COUNT = 100;

/** The port after `port`, wrapping around to the start of `portRange`. */
export function getNextPort(portRange: PortRange, port: number): number {
  return port >= portRange.last ? portRange.first : port + 1;
}

/** At most `maxCount` distinct ports of `portRange`, in rotation from `firstPort`. */
export function listPorts(
  portRange: PortRange,
  firstPort = portRange.first,
  maxCount = MAX_PORT_COUNT,
): number[] {
  const count = Math.min(portRange.last - portRange.first + 1, maxCount);
  const ports: number[] = [];
  for (let port = firstPort; ports.length < count; port = getNextPort(portRange, port)) {
    ports.push(port);
  }
  return ports;
}
