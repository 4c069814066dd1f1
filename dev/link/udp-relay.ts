import type { NativeUdpCallback } from '@/lib/device/native-socket-modules';
import { getDecodedByteCount } from '@/lib/utils/base64';

import { createTargetResolver } from './allowed-targets';
import type { ShapedLink } from './link-shaper';
import { createNodeUdpModule } from './node-udp-module';
import type { UdpCommand, UdpEvent } from './relay-messages';

type UdpRelay = { runCommand: (command: UdpCommand) => void; closeSockets: () => void };

/** Runs one preview's UDP calls on the Node module, behind the emulated link. */
export function createUdpRelay(link: ShapedLink, sendEvent: (event: UdpEvent) => void): UdpRelay {
  const { module, events } = createNodeUdpModule(createTargetResolver());
  const openIds = new Set<number>();

  function createCallback(callbackId: number): NativeUdpCallback {
    return (error) => sendEvent({ kind: 'callback', callbackId, error });
  }

  function createSocket(id: number, type: 'udp4' | 'udp6'): void {
    openIds.add(id);
    module.createSocket(id, { type });
    events.addListener(`udp-${id}-data`, (datagram) =>
      link.downlink.sendDatagram(datagram.port, getDecodedByteCount(datagram.data), () =>
        sendEvent({ kind: 'datagram', id, datagram: { ...datagram, ts: String(Date.now()) } }),
      ),
    );
  }

  function runCommand(command: UdpCommand): void {
    const { id } = command;
    switch (command.kind) {
      case 'createSocket':
        return createSocket(id, command.type);
      case 'bind':
        return module.bind(
          id,
          command.port,
          command.address,
          {},
          createCallback(command.callbackId),
        );
      case 'send':
        link.uplink.sendDatagram(command.port, getDecodedByteCount(command.base64), () =>
          module.send(id, command.base64, command.port, command.host, () => {}),
        );
        return createCallback(command.callbackId)();
      case 'close':
        openIds.delete(id);
        return module.close(id, createCallback(command.callbackId));
    }
  }

  return { runCommand, closeSockets: () => openIds.forEach((id) => module.close(id, () => {})) };
}
