/* eslint max-params: ['error', 5] -- The native module dictates these signatures. */
import { createSocket, type Socket } from 'node:dgram';
import { setImmediate } from 'node:timers';

import type {
  NativeUdp,
  NativeUdpCallback,
  NativeUdpEvents,
} from '@/lib/device/native-socket-modules';

import { LOOPBACK_HOST } from '../endpoints';
import { BENCHMARK_SUBNET_PREFIX, type TargetResolver } from './allowed-targets';
import { createNativeEventEmitter } from './native-event-emitter';

/** A phone reads on a thread of its own. Node reads between JavaScript tasks, so it buffers more. */
const RECEIVE_BUFFER_BYTES = 4_000_000;

type UdpClient = {
  socket: Socket;
  isBound: boolean;
  /** The allowed addresses that this socket has sent to, by host. */
  addressesByHost: Map<string, string>;
};

/** Keeps a socket that talks to loopback off every other interface. */
function getLocalAddress(peerAddress: string): string {
  if (peerAddress.startsWith(BENCHMARK_SUBNET_PREFIX)) return '0.0.0.0';
  return peerAddress.includes(':') ? '::1' : LOOPBACK_HOST;
}

/** `NativeModules.UdpSockets` on Node. As on a phone, every error goes to the callback. */
export function createNodeUdpModule(resolveTarget: TargetResolver): NativeUdp {
  const events = createNativeEventEmitter<NativeUdpEvents>();
  const clientsById = new Map<number, UdpClient>();

  function findClient(id: number, callback: NativeUdpCallback): UdpClient | undefined {
    if (!clientsById.has(id)) setImmediate(callback, `no client found with id ${id}`);
    return clientsById.get(id);
  }

  /** The kernel socket binds here, because the first peer decides its local address. */
  function addPeer({ socket, addressesByHost }: UdpClient, host: string): string | null {
    const address = resolveTarget(host);
    if (address === null) return null;
    if (addressesByHost.size === 0) socket.bind(0, getLocalAddress(address));
    addressesByHost.set(host, address);
    return address;
  }

  return {
    events,
    module: {
      createSocket: (id, { type }) => {
        const socket = createSocket({ type, recvBufferSize: RECEIVE_BUFFER_BYTES });
        socket.on('message', (message, { address, port }) => {
          const data = message.toString('base64');
          events.emit(`udp-${id}-data`, { data, address, port, ts: String(Date.now()) });
        });
        clientsById.set(id, { socket, isBound: false, addressesByHost: new Map() });
      },

      bind: (id, _port, _address, _options, callback) => {
        const client = findClient(id, callback);
        if (client === undefined) return;
        setImmediate(callback, client.isBound ? 'Socket is already bound' : null);
        client.isBound = true;
      },

      send: (id, base64, port, host, callback) => {
        const client = findClient(id, callback);
        if (client === undefined) return;
        if (!client.isBound) return setImmediate(callback, 'Socket is not bound.');
        const address = client.addressesByHost.get(host) ?? addPeer(client, host);
        if (address === null) return setImmediate(callback, `host=${host} is not loopback`);
        const datagram = Buffer.from(base64, 'base64');
        client.socket.send(datagram, port, address, (error) => setImmediate(callback, error));
      },

      close: (id, callback) => {
        findClient(id, callback)?.socket.close(callback);
        clientsById.delete(id);
      },
    },
  };
}
