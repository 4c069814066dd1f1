import { DeviceEventEmitter, NativeEventEmitter, NativeModules } from 'react-native';

import type { Sockets } from '@/modules/network/sockets/sockets';

import { createTcpAdapter } from './tcp-adapter';
import { createUdpAdapter } from './udp-adapter';

/**
 * Calls the native modules of react-native-tcp-socket and react-native-udp directly. Their
 * JavaScript decodes every byte, which limits a test on Hermes to about 25 Mbit/s.
 */
export function createDeviceSockets(): Sockets {
  const { TcpSockets, UdpSockets } = NativeModules;
  return {
    // iOS drops TCP events unless the listener is registered with the module.
    ...createTcpAdapter({ module: TcpSockets, events: new NativeEventEmitter(TcpSockets) }),
    ...createUdpAdapter({ module: UdpSockets, events: DeviceEventEmitter }),
  };
}
