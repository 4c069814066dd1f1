import { emitDatagram, nativeUdp, resetNativeSockets } from '@tests/support/native-socket-mocks';

import { createDeviceSockets } from './sockets';

const DATAGRAM = { data: 'AQID', address: '127.0.0.1', port: 5201, ts: '1700000000123' };

jest.useFakeTimers();
beforeEach(resetNativeSockets);

async function openSocket(host = '127.0.0.1') {
  const onDatagram = jest.fn();
  const socket = await createDeviceSockets().openUdpSocket({ host, port: 5201 }, onDatagram);
  return { socket, onDatagram };
}

async function emitDatagramsFor(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50) {
    emitDatagram(DATAGRAM);
    await jest.advanceTimersByTimeAsync(50);
  }
}

async function closeReceivingSocket() {
  const { openUdpSocket } = createDeviceSockets();
  const openNextSocket = () => openUdpSocket({ host: '127.0.0.1', port: 5201 }, jest.fn());
  const socket = await openNextSocket();
  emitDatagram(DATAGRAM);
  socket?.close();
  return { openNextSocket };
}

describe('the UDP adapter', () => {
  it('creates an IPv6 socket for an IPv6 peer', async () => {
    await openSocket('::1');
    expect(nativeUdp.createSocket).toHaveBeenCalledWith(0, { type: 'udp6' });
  });

  it('ignores a datagram from another port', async () => {
    const { onDatagram } = await openSocket();
    emitDatagram({ ...DATAGRAM, port: 53 });
    expect(onDatagram).not.toHaveBeenCalled();
  });

  it('ignores a datagram after close', async () => {
    const { socket, onDatagram } = await openSocket();
    socket?.close();
    emitDatagram(DATAGRAM);
    expect(onDatagram).not.toHaveBeenCalled();
  });

  it('closes a socket only once datagrams have stopped', async () => {
    await closeReceivingSocket();
    await emitDatagramsFor(1000);
    expect(nativeUdp.close).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(200);
    expect(nativeUdp.close).toHaveBeenCalledTimes(1);
  });

  it('closes a socket after 2 s when the server keeps sending', async () => {
    await closeReceivingSocket();
    await emitDatagramsFor(2000);
    expect(nativeUdp.close).toHaveBeenCalledTimes(1);
  });

  it('creates no socket while another is closing', async () => {
    const { openNextSocket } = await closeReceivingSocket();
    void openNextSocket();
    await emitDatagramsFor(500);
    expect(nativeUdp.createSocket).toHaveBeenCalledTimes(1);
  });

  it('closes a second socket only after the first has closed', async () => {
    const { openUdpSocket } = createDeviceSockets();
    const sockets = await Promise.all(
      [5201, 5202].map((port) => openUdpSocket({ host: '127.0.0.1', port }, jest.fn())),
    );
    for (const socket of sockets) socket?.close();
    expect(nativeUdp.close).toHaveBeenCalledTimes(1);
    nativeUdp.close.mock.lastCall[1]();
    await jest.advanceTimersByTimeAsync(0);
    expect(nativeUdp.close).toHaveBeenCalledTimes(2);
  });

  it('closes a socket that cannot be bound, and returns null', async () => {
    nativeUdp.bind.mockImplementationOnce((...parameters) => parameters.at(-1)('No buffer space'));
    const { socket } = await openSocket();
    expect([socket, nativeUdp.close.mock.calls.length]).toEqual([null, 1]);
  });
});
