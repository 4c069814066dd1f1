import {
  createTcpHandlers,
  emitTcpEvent,
  nativeTcp,
  resetNativeSockets,
} from '@tests/support/native-socket-mocks';

import { createDeviceSockets } from './sockets';

const CONNECTION = { connection: { remoteAddress: '127.0.0.1' } };
const ANDROID_PREFIX = 'failed to connect to /127.0.0.1 (port 5201) from /:: (port 4) after 2000ms';

beforeEach(resetNativeSockets);

function openSocket(timeoutMs = 2000) {
  const handlers = createTcpHandlers();
  const endpoint = { host: 'iperf.test', port: 5201 };
  return {
    ...handlers,
    socket: createDeviceSockets().openTcpSocket(endpoint, timeoutMs, handlers),
  };
}

describe('the TCP adapter', () => {
  it('rounds the timeout up to whole seconds, because iOS truncates it', () => {
    openSocket(500);
    expect(nativeTcp.connect.mock.lastCall[3]).toEqual({ connectTimeout: 1000 });
  });

  it.each([
    [`${ANDROID_PREFIX}: isConnected failed: ECONNREFUSED (Connection refused)`, 'refused'],
    [`${ANDROID_PREFIX}: isConnected failed: EHOSTUNREACH (No route to host)`, 'unreachable'],
    [ANDROID_PREFIX, 'timeout'],
    ['Unable to resolve host "iperf.test": No address associated with hostname', 'unknownHost'],
    ['Connection refused', 'refused'],
    ['Attempt to connect to host timed out', 'timeout'],
    ['nodename nor servname provided, or not known', 'unknownHost'],
    ['No route to host', 'localNetworkDenied'],
    ['Network is unreachable', 'unreachable'],
    [null, 'unreachable'],
  ])('classifies "%s" as %s', (error, expectedFailure) => {
    const { onConnectFailure } = openSocket();
    emitTcpEvent('error', { error });
    expect(onConnectFailure).toHaveBeenCalledWith(expectedFailure);
  });

  it('destroys a socket that failed to connect', () => {
    openSocket();
    emitTcpEvent('error', { error: 'Connection refused' });
    expect(nativeTcp.destroy).toHaveBeenCalledTimes(1);
  });

  it.each(['write', 'pause', 'resume'] as const)(
    'does not call %s on a destroyed socket, which would crash Android',
    (methodName) => {
      const { socket } = openSocket();
      emitTcpEvent('connect', CONNECTION);
      emitTcpEvent('end');
      socket[methodName]('AQID');
      expect(nativeTcp[methodName]).not.toHaveBeenCalled();
    },
  );

  it('resumes a paused socket before destroying it, or Android leaks its reader thread', () => {
    const { socket } = openSocket();
    emitTcpEvent('connect', CONNECTION);
    socket.pause();
    socket.close();
    expect(nativeTcp.resume.mock.invocationCallOrder[0]).toBeLessThan(
      nativeTcp.destroy.mock.invocationCallOrder[0]!,
    );
  });

  it('destroys a closed socket again when its connect still succeeds', () => {
    openSocket().socket.close();
    emitTcpEvent('connect', CONNECTION);
    expect(nativeTcp.destroy).toHaveBeenCalledTimes(2);
  });

  it('reports nothing after close', () => {
    const { socket, ...handlers } = openSocket();
    socket.close();
    emitTcpEvent('data', { data: 'AQID' });
    emitTcpEvent('connect', CONNECTION);
    emitTcpEvent('close');
    expect(Object.values(handlers).flatMap((handler) => handler.mock.calls)).toEqual([]);
  });

  it('reports a failed write as one close', () => {
    const { onClose } = openSocket();
    emitTcpEvent('connect', CONNECTION);
    emitTcpEvent('written', { msgId: 0, err: 'Broken pipe' });
    emitTcpEvent('error', { error: 'Broken pipe' });
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('reports a connect and a close when Android emits the end first', () => {
    const { onConnect, onClose } = openSocket();
    emitTcpEvent('end');
    emitTcpEvent('connect', CONNECTION);
    expect([onConnect.mock.calls, onClose.mock.calls]).toEqual([[['127.0.0.1']], [[]]]);
  });
});
