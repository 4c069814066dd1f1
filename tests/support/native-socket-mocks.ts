// Importing this file installs the native socket modules, so it precedes the libraries' imports.
import { DeviceEventEmitter, NativeModules } from 'react-native';

export const nativeTcp = {
  connect: jest.fn(),
  setNoDelay: jest.fn(),
  write: jest.fn(),
  pause: jest.fn(),
  resume: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const nativeUdp = {
  createSocket: jest.fn(),
  bind: jest.fn((...parameters) => parameters.at(-1)(null, { address: '0.0.0.0', port: 50000 })),
  send: jest.fn(),
  close: jest.fn(),
};

NativeModules.TcpSockets = nativeTcp;
NativeModules.UdpSockets = nativeUdp;

/** Emits a native event for the most recently opened TCP socket. */
export function emitTcpEvent(name: string, fields: object = {}) {
  DeviceEventEmitter.emit(name, { id: nativeTcp.connect.mock.lastCall[0], ...fields });
}

/** Emits a datagram for the most recently opened UDP socket. */
export function emitDatagram(datagram: object) {
  DeviceEventEmitter.emit(`udp-${nativeUdp.createSocket.mock.lastCall[0]}-data`, datagram);
}

export function createTcpHandlers() {
  return {
    onConnect: jest.fn(),
    onConnectFailure: jest.fn(),
    onData: jest.fn(),
    onClose: jest.fn(),
  };
}

export function resetNativeSockets() {
  DeviceEventEmitter.removeAllListeners();
  jest.clearAllMocks();
}
