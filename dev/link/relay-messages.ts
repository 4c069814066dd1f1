import type { NativeDatagram, NativeTcpEvents } from '@/lib/device/native-socket-modules';

import type { LinkConditions } from './link-conditions';

export const RELAY_PORT = 15200;

export type TcpCommand = { id: number } & (
  | { kind: 'connect'; host: string; port: number; connectTimeout: number }
  | { kind: 'write'; base64: string; messageId: number }
  | { kind: 'setNoDelay'; isEnabled: boolean }
  | { kind: 'pause' | 'resume' | 'destroy' }
);

export type TcpEvent = {
  [Name in keyof NativeTcpEvents]: { name: Name; payload: NativeTcpEvents[Name] };
}[keyof NativeTcpEvents];

export type UdpCommand = { id: number } & (
  | { kind: 'createSocket'; type: 'udp4' | 'udp6' }
  | { kind: 'bind'; port: number; address: string | null; callbackId: number }
  | { kind: 'send'; base64: string; port: number; host: string; callbackId: number }
  | { kind: 'close'; callbackId: number }
);

export type UdpEvent =
  | { kind: 'datagram'; id: number; datagram: NativeDatagram }
  | { kind: 'callback'; callbackId: number; error: unknown };

/** From the preview to the relay. Each WebSocket message is a JSON array of these. */
export type RelayCommand = { tcp?: TcpCommand; udp?: UdpCommand; conditions?: LinkConditions };

/** From the relay to the preview. `exception` is what Android would have thrown natively. */
export type RelayEvent = { tcp?: TcpEvent; udp?: UdpEvent; exception?: string };

/** Collects messages until `scheduleFlush` fires, because a UDP test sends thousands a second. */
export function createBatchSender<Message>(
  sendText: (text: string) => void,
  scheduleFlush: (flush: () => void) => void,
): (message: Message) => void {
  const messages: Message[] = [];
  return (message) => {
    if (messages.push(message) > 1) return;
    scheduleFlush(() => sendText(JSON.stringify(messages.splice(0))));
  };
}
