import websocket from '@fastify/websocket';
import { SOCKET_PROTOCOL } from '@pencilled/core/frames';

import type { Dependencies } from '../context';
import { sessionTokenOf } from '../http/authentication';
import { prepareCallerLookup } from '../http/callers';
import type { Server } from '../http/server';
import { createHub } from './hub';
import { listen } from './listener';

/** Phones only listen, so anything but a tiny frame is a mistake. */
const MAX_FRAME_BYTES = 256;
const PING_MS = 30_000;

export async function acceptSockets(server: Server, dependencies: Dependencies): Promise<void> {
  const hub = createHub();
  await server.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES, handleProtocols: () => SOCKET_PROTOCOL },
    preClose: async () => hub.dropAll(),
  });
  const findCaller = prepareCallerLookup(dependencies);
  // A phone catches up when it reconnects, so closing its socket mends any missed frame.
  const listener = await listen(dependencies, {
    onBroadcast: hub.deliver,
    onInterrupted: hub.dropAll,
  });
  const pings = setInterval(hub.ping, PING_MS);

  server.addHook('onClose', async () => {
    clearInterval(pings);
    await listener.stop();
  });

  server.get(
    '/socket',
    { websocket: true, config: { action: 'useOwnAccount' } },
    async (socket, request) => {
      hub.add(socket, request.member);
      // A removal or a new role during the handshake came too early to close this socket.
      const current = await findCaller(sessionTokenOf(request)).catch(() => undefined);
      const isUnchanged = current?.actions.join() === request.member.actions.join();
      if (!isUnchanged || !listener.isListening()) socket.close();
    },
  );
}
