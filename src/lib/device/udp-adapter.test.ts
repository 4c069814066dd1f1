import { emitDatagram, nativeUdp, resetNativeSockets } from '@tests/support/native-socket-mocks';

import { createDeviceSockets } from './sockets';

const DATAGRAM = { data: 'AQID', address: '127.0.0.1', port: 5201, ts: '1700000000123' };

beforeEach(resetNativeSockets);

async function openSocket(host = '127.0.0.1') {
  const onDatagram = jest.fn();
  const socket = await createDeviceSockets().openUdpSocket({ host, port: 5201 }, onDatagram);
  return { socket, onDatagram };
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

  it('closes a second socket only after the first has closed', async () => {
    const { openUdpSocket } = createDeviceSockets();
    for (const port of [5201, 5202]) {
      (await openUdpSocket({ host: '127.0.0.1', port }, jest.fn()))?.close();
    }
    expect(nativeUdp.close).toHaveBeenCalledTimes(1);
    nativeUdp.close.mock.lastCall[1]();
    expect(nativeUdp.close).toHaveBeenCalledTimes(2);
  });

  it('closes a socket that cannot be bound, and returns null', async () => {
    nativeUdp.bind.mockImplementationOnce((...parameters) => parameters.at(-1)('No buffer space'));
    const { socket } = await openSocket();
    expect([socket, nativeUdp.close.mock.calls.length]).toEqual([null, 1]);
  });
});
