import { getDecodedByteCount } from '@/lib/utils/base64';

import { createTargetResolver } from './allowed-targets';
import { getRoute } from './link-conditions';
import type { ReliableFlow, ShapedLink } from './link-shaper';
import { createNodeTcpModule } from './node-tcp-module';
import type { TcpCommand, TcpEvent } from './relay-messages';

/** A whole number of base64 groups, so each segment of a write decodes by itself. */
const SEGMENT_CHARACTER_COUNT = 16_384;

type RelayedSocket = { sendUp: ReliableFlow; sendDown: ReliableFlow; isPausedByApp: boolean };

type TcpRelay = { runCommand: (command: TcpCommand) => void; closeSockets: () => void };

/** Runs one preview's TCP calls on the Node module, behind the emulated link. */
export function createTcpRelay(link: ShapedLink, sendEvent: (event: TcpEvent) => void): TcpRelay {
  const { module, events } = createNodeTcpModule(createTargetResolver());
  const socketsById = new Map<number, RelayedSocket>();
  const pausedIds = new Set<number>();

  function getSocket(id: number): RelayedSocket {
    const socket = socketsById.get(id);
    if (socket === undefined) throw new Error(`No socket with id ${id}`);
    return socket;
  }

  function setPaused(id: number, isPaused: boolean): void {
    if (isPaused) pausedIds.add(id);
    else pausedIds.delete(id);
    module[isPaused ? 'pause' : 'resume'](id);
  }

  function forwardEvent(event: TcpEvent, byteCount = 0): Promise<void> | undefined {
    return socketsById.get(event.payload.id)?.sendDown(byteCount, () => sendEvent(event));
  }

  events.addListener('connect', (payload) => forwardEvent({ name: 'connect', payload }));
  events.addListener('end', (payload) => forwardEvent({ name: 'end', payload }));
  events.addListener('error', (payload) => forwardEvent({ name: 'error', payload }));
  events.addListener('data', async (payload) => {
    const { id, data } = payload;
    // Reading one chunk at a time makes TCP slow the server to the link's rate.
    setPaused(id, true);
    await forwardEvent({ name: 'data', payload }, getDecodedByteCount(data));
    if (socketsById.get(id)?.isPausedByApp === false) setPaused(id, false);
  });

  function connectSocket(id: number, host: string, port: number, connectTimeout: number): void {
    const conditions = link.getConditions();
    if (!conditions.isOnline) {
      return sendEvent({ name: 'error', payload: { id, error: 'connect failed: ENETUNREACH' } });
    }
    if (getRoute(conditions, port).dropsTcp) return;
    const sendUp = link.uplink.createFlow(port);
    socketsById.set(id, { sendUp, sendDown: link.downlink.createFlow(port), isPausedByApp: false });
    void sendUp(0, () => module.connect(id, host, port, { connectTimeout }));
  }

  async function writeSegments(id: number, sendUp: ReliableFlow, base64: string): Promise<void> {
    const sends: Promise<void>[] = [];
    for (let offset = 0; offset < base64.length; offset += SEGMENT_CHARACTER_COUNT) {
      const segment = base64.slice(offset, offset + SEGMENT_CHARACTER_COUNT);
      sends.push(sendUp(getDecodedByteCount(segment), () => module.write(id, segment, 0)));
    }
    await Promise.all(sends);
  }

  function destroySocket(id: number): void {
    void socketsById.get(id)?.sendUp(0, () => {
      if (pausedIds.has(id)) setPaused(id, false);
      module.destroy(id);
    });
    socketsById.delete(id);
    sendEvent({ name: 'close', payload: { id } });
  }

  function runCommand(command: TcpCommand): void {
    const { id } = command;
    switch (command.kind) {
      case 'connect':
        return connectSocket(id, command.host, command.port, command.connectTimeout);
      case 'write':
        return void writeSegments(id, getSocket(id).sendUp, command.base64).then(() =>
          sendEvent({ name: 'written', payload: { id, msgId: command.messageId } }),
        );
      case 'setNoDelay':
        return module.setNoDelay(id, command.isEnabled);
      case 'pause':
      case 'resume':
        getSocket(id).isPausedByApp = command.kind === 'pause';
        return setPaused(id, command.kind === 'pause');
      case 'destroy':
        return destroySocket(id);
    }
  }

  return { runCommand, closeSockets: () => [...socketsById.keys()].forEach(destroySocket) };
}
