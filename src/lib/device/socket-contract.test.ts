// The adapters use undocumented native interfaces. These tests run the same steps through each
// library's own JavaScript and through the adapter, and fail when the two differ.
import {
  createTcpHandlers,
  emitDatagram,
  emitTcpEvent,
  nativeTcp,
  nativeUdp,
  resetNativeSockets,
} from '@tests/support/native-socket-mocks';

import { createDeviceSockets } from './sockets';

// The libraries read NativeModules when they load, so they load after the mocks.
const tcpLibrary = jest.requireActual('react-native-tcp-socket');
const udpLibrary = jest.requireActual('react-native-udp');

const ENDPOINT = { host: '127.0.0.1', port: 5201 };
const CONNECTION = { connection: { remoteAddress: '127.0.0.1' } };
const DATAGRAM = { data: 'AQID', address: '127.0.0.1', port: 5201, ts: '1700000000123' };

beforeEach(resetNativeSockets);

function connectLibrarySocket() {
  const socket = tcpLibrary.createConnection({ ...ENDPOINT, connectTimeout: 2000 });
  emitTcpEvent('connect', CONNECTION);
  return socket;
}

function connectAdapterSocket(handlers = createTcpHandlers()) {
  const socket = createDeviceSockets().openTcpSocket(ENDPOINT, 2000, handlers);
  emitTcpEvent('connect', CONNECTION);
  return socket;
}

/** The arguments after the socket id of each call so far, by method. Then resets the mocks. */
function takeCalls(nativeModule: Record<string, jest.Mock>, methodNames: string[]) {
  const calls = methodNames.map((name) =>
    nativeModule[name]!.mock.calls.map(([id, ...parameters]) => [
      typeof id,
      ...parameters.map((value: unknown) => (typeof value === 'function' ? 'callback' : value)),
    ]),
  );
  resetNativeSockets();
  return calls;
}

describe('the TCP adapter and react-native-tcp-socket', () => {
  it('connect with the same arguments', () => {
    connectLibrarySocket();
    const libraryCalls = takeCalls(nativeTcp, ['connect']);
    connectAdapterSocket();
    expect(libraryCalls).toMatchObject(takeCalls(nativeTcp, ['connect']));
  });

  it('make the same calls on an open socket', () => {
    const methodNames = ['setNoDelay', 'write', 'pause', 'resume', 'destroy'];
    const librarySocket = connectLibrarySocket().setNoDelay(true);
    librarySocket.write(Uint8Array.of(1, 2, 3));
    librarySocket.pause();
    librarySocket.resume();
    librarySocket.destroy();
    const libraryCalls = takeCalls(nativeTcp, methodNames);

    const adapterSocket = connectAdapterSocket();
    adapterSocket.write('AQID');
    adapterSocket.pause();
    adapterSocket.resume();
    adapterSocket.close();
    expect(takeCalls(nativeTcp, methodNames)).toEqual(libraryCalls);
  });

  it('read the same address from a connect event', () => {
    const { remoteAddress } = connectLibrarySocket();
    const handlers = createTcpHandlers();
    connectAdapterSocket(handlers);
    expect(handlers.onConnect).toHaveBeenCalledWith(remoteAddress);
  });

  it('read the same bytes from a data event', () => {
    const onLibraryData = jest.fn();
    connectLibrarySocket().setEncoding('base64').on('data', onLibraryData);
    emitTcpEvent('data', { data: 'AQID' });
    const handlers = createTcpHandlers();
    connectAdapterSocket(handlers);
    emitTcpEvent('data', { data: 'AQID' });
    expect(handlers.onData).toHaveBeenCalledWith(onLibraryData.mock.lastCall[0]);
  });

  it('complete a write on the same event', () => {
    const onWritten = jest.fn();
    connectLibrarySocket().write('a', 'utf8', onWritten);
    emitTcpEvent('written', { msgId: 0 });
    connectAdapterSocket().write('YQ==', onWritten);
    emitTcpEvent('written', { msgId: 0 });
    expect(onWritten).toHaveBeenCalledTimes(2);
  });

  it.each(['end', 'close', 'error'])('both react to the %s event', (eventName) => {
    const handlers = createTcpHandlers();
    connectLibrarySocket().once(eventName, handlers.onClose);
    emitTcpEvent(eventName, { error: 'Broken pipe' });
    connectAdapterSocket(handlers);
    emitTcpEvent(eventName, { error: 'Broken pipe' });
    expect(handlers.onClose).toHaveBeenCalledTimes(2);
  });
});

describe('the UDP adapter and react-native-udp', () => {
  // The library logs every call in development builds.
  beforeAll(() => jest.spyOn(console, 'log').mockImplementation());

  function bindLibrarySocket() {
    const socket = udpLibrary.createSocket({ type: 'udp4' });
    socket.bind(0);
    return socket;
  }

  it('bind with the port, address, options and callback in the same positions', async () => {
    bindLibrarySocket();
    expect(takeCalls(nativeUdp, ['bind'])).toEqual([[['number', 0, '0.0.0.0', {}, 'callback']]]);
    await createDeviceSockets().openUdpSocket(ENDPOINT, jest.fn());
    expect(takeCalls(nativeUdp, ['bind'])).toEqual([[['number', 0, null, {}, 'callback']]]);
  });

  it('create, send and close with the same arguments', async () => {
    const methodNames = ['createSocket', 'send', 'close'];
    const librarySocket = bindLibrarySocket();
    librarySocket.send(Uint8Array.of(1, 2, 3), 0, 3, ENDPOINT.port, ENDPOINT.host);
    librarySocket.close();
    const libraryCalls = takeCalls(nativeUdp, methodNames);

    const adapterSocket = await createDeviceSockets().openUdpSocket(ENDPOINT, jest.fn());
    adapterSocket?.send('AQID');
    adapterSocket?.close();
    expect(takeCalls(nativeUdp, methodNames)).toEqual(libraryCalls);
  });

  it('read the same bytes and arrival time from a datagram', async () => {
    const onMessage = jest.fn();
    bindLibrarySocket().on('message', onMessage);
    emitDatagram(DATAGRAM);
    const onDatagram = jest.fn();
    await createDeviceSockets().openUdpSocket(ENDPOINT, onDatagram);
    emitDatagram(DATAGRAM);
    const [message, { ts }] = onMessage.mock.lastCall;
    expect(onDatagram).toHaveBeenCalledWith(message.toString('base64'), ts);
  });
});
