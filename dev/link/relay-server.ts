import { once } from 'node:events';

import { type WebSocket, WebSocketServer } from 'ws';

import { LOOPBACK_HOST, PREVIEW_PORT, PREVIEW_URL } from '../endpoints';
import { DEFAULT_LINK_CONDITIONS } from './link-conditions';
import { createShapedLink } from './link-shaper';
import { createBatchSender, type RelayCommand, type RelayEvent } from './relay-messages';
import { createTcpRelay } from './tcp-relay';
import { createUdpRelay } from './udp-relay';

/** Any web page can open a WebSocket to loopback, and this one opens raw sockets. */
const ALLOWED_ORIGINS = [PREVIEW_URL, `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`];

/** Each preview has its own sockets and link conditions. */
function servePreview(webSocket: WebSocket): void {
  let conditions = DEFAULT_LINK_CONDITIONS;
  const link = createShapedLink(() => conditions);
  const sendEvent = createBatchSender<RelayEvent>((text) => webSocket.send(text), setImmediate);
  const tcpRelay = createTcpRelay(link, (tcp) => sendEvent({ tcp }));
  const udpRelay = createUdpRelay(link, (udp) => sendEvent({ udp }));

  webSocket.on('message', (message) => {
    try {
      for (const command of JSON.parse(String(message)) as RelayCommand[]) {
        if (command.conditions) conditions = command.conditions;
        if (command.tcp) tcpRelay.runCommand(command.tcp);
        if (command.udp) udpRelay.runCommand(command.udp);
      }
    } catch (error) {
      sendEvent({ exception: String(error) });
    }
  });
  webSocket.on('error', () => webSocket.terminate());
  webSocket.on('close', () => {
    // Restores the link, so that the closes reach the servers.
    conditions = DEFAULT_LINK_CONDITIONS;
    tcpRelay.closeSockets();
    udpRelay.closeSockets();
  });
}

/** Gives the browser preview TCP and UDP sockets to loopback, over a WebSocket. */
export async function startRelayServer(port: number): Promise<WebSocketServer> {
  const server = new WebSocketServer({
    host: LOOPBACK_HOST,
    port,
    verifyClient: ({ origin }: { origin: string }) => ALLOWED_ORIGINS.includes(origin),
  });
  server.on('connection', servePreview);
  await once(server, 'listening');
  return server;
}
