/* eslint max-params: ['error', 5] -- The native modules dictate these signatures. */
import type {
  NativeTcpEvents,
  NativeTcpModule,
  NativeUdpCallback,
  NativeUdpEvents,
  NativeUdpModule,
} from '@/lib/device/native-socket-modules';
import { createTcpAdapter } from '@/lib/device/tcp-adapter';
import { createUdpAdapter } from '@/lib/device/udp-adapter';
import type { StateSource } from '@/lib/utils/subscription';
import type { Sockets } from '@/modules/network/sockets/sockets';

import type { LinkConditions } from './link-conditions';
import { createNativeEventEmitter } from './native-event-emitter';
import {
  createBatchSender,
  type RelayCommand,
  type RelayEvent,
  type TcpCommand,
  type UdpCommand,
} from './relay-messages';

function createTcpModule(send: (command: TcpCommand) => void): NativeTcpModule {
  return {
    connect: (id, host, port, options) => send({ kind: 'connect', id, host, port, ...options }),
    setNoDelay: (id, isEnabled) => send({ kind: 'setNoDelay', id, isEnabled }),
    write: (id, base64, messageId) => send({ kind: 'write', id, base64, messageId }),
    pause: (id) => send({ kind: 'pause', id }),
    resume: (id) => send({ kind: 'resume', id }),
    destroy: (id) => send({ kind: 'destroy', id }),
  };
}

function createUdpModule(
  send: (command: UdpCommand) => void,
  registerCallback: (callback: NativeUdpCallback) => number,
): NativeUdpModule {
  return {
    createSocket: (id, { type }) => send({ kind: 'createSocket', id, type }),
    bind: (id, port, address, _options, callback) =>
      send({ kind: 'bind', id, port, address, callbackId: registerCallback(callback) }),
    send: (id, base64, port, host, callback) =>
      send({ kind: 'send', id, base64, port, host, callbackId: registerCallback(callback) }),
    close: (id, callback) => send({ kind: 'close', id, callbackId: registerCallback(callback) }),
  };
}

/** The app's own socket adapters, over native modules that run in the relay behind `webSocket`. */
export function createRelaySockets(
  webSocket: WebSocket,
  linkConditions: StateSource<LinkConditions>,
): Sockets {
  const tcpEvents = createNativeEventEmitter<NativeTcpEvents>();
  const udpEvents = createNativeEventEmitter<NativeUdpEvents>();
  const callbacksById = new Map<number, NativeUdpCallback>();
  let nextCallbackId = 0;

  const opened = new Promise((resolve) => webSocket.addEventListener('open', resolve));
  const sendCommand = createBatchSender<RelayCommand>(
    (text) => webSocket.send(text),
    (flush) => void opened.then(flush),
  );

  function registerCallback(callback: NativeUdpCallback): number {
    callbacksById.set(nextCallbackId, callback);
    return nextCallbackId++;
  }

  function dispatchEvent({ tcp, udp, exception }: RelayEvent): void {
    if (exception) throw new Error(`A native socket call threw: ${exception}`);
    if (tcp) tcpEvents.emit(tcp.name, tcp.payload);
    if (udp?.kind === 'datagram') udpEvents.emit(`udp-${udp.id}-data`, udp.datagram);
    if (udp?.kind === 'callback') {
      callbacksById.get(udp.callbackId)?.(udp.error);
      callbacksById.delete(udp.callbackId);
    }
  }

  webSocket.addEventListener('message', ({ data }) =>
    (JSON.parse(data) as RelayEvent[]).forEach(dispatchEvent),
  );
  sendCommand({ conditions: linkConditions.getState() });
  linkConditions.subscribe((conditions) => sendCommand({ conditions }));

  const tcpModule = createTcpModule((tcp) => sendCommand({ tcp }));
  const udpModule = createUdpModule((udp) => sendCommand({ udp }), registerCallback);
  return {
    ...createTcpAdapter({ module: tcpModule, events: tcpEvents }),
    ...createUdpAdapter({ module: udpModule, events: udpEvents }),
  };
}
