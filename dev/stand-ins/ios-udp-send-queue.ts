import { getDecodedByteCount } from '@/lib/utils/base64';
import { calculateByteCount } from '@/modules/measurement/speed-test/throughput';
import type { SocketDependencies } from '@/modules/network/sockets/sockets';

/**
 * Gives the UDP sockets of `sockets` one interface queue, which overflows as on iOS: `sendto` fails
 * with ENOBUFS, and GCDAsyncUdpSocket closes the socket and drops its queued sends. UdpSocketClient.m
 * has no close delegate, so their callbacks never come. Later sends do call back, but leave from a
 * new port, which an iperf3 server ignores. The queue delays nothing: the link does that.
 */
export function addIosUdpSendQueue(
  { sockets, clock }: SocketDependencies,
  { rateMbps, capacityBytes }: { rateMbps: number; capacityBytes: number },
): void {
  const { openUdpSocket } = sockets;
  let queuedBytes = 0;
  let updateTimeMs = clock.getMonotonicTimeMs();

  function tryEnqueue(byteCount: number): boolean {
    const timeMs = clock.getMonotonicTimeMs();
    queuedBytes = Math.max(0, queuedBytes - calculateByteCount(rateMbps, timeMs - updateTimeMs));
    updateTimeMs = timeMs;
    if (queuedBytes + byteCount > capacityBytes) return false;
    queuedBytes += byteCount;
    return true;
  }

  sockets.openUdpSocket = async (peer, onDatagram) => {
    const socket = await openUdpSocket(peer, onDatagram);
    if (socket === null) return null;
    let state: 'open' | 'closing' | 'reopened' = 'open';

    return {
      ...socket,
      send: (base64, onSent = () => {}) => {
        if (state === 'closing') return;
        if (!tryEnqueue(getDecodedByteCount(base64))) {
          state = 'closing';
          clock.startTimeout(() => (state = 'reopened'), 0);
        } else if (state === 'open') {
          socket.send(base64, onSent);
        } else {
          void Promise.resolve().then(onSent);
        }
      },
    };
  };
}
