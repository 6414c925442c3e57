import type { WebSocket } from '@fastify/websocket';

import { type Caller, isInAudience } from '../access';
import type { Broadcast } from './publish';

/** This process's open sockets. */
export interface Hub {
  add(socket: WebSocket, caller: Caller): void;
  deliver(broadcast: Broadcast): void;
  /** Drops the sockets that did not answer the last ping, and pings the rest. */
  ping(): void;
  /** Waits for no goodbye, which a phone that has lost its signal would never say. */
  dropAll(): void;
}

export function createHub(): Hub {
  const households = new Map<string, Map<WebSocket, Caller>>();
  const unanswered = new WeakSet<WebSocket>();

  function allSockets(): WebSocket[] {
    return [...households.values()].flatMap((sockets) => [...sockets.keys()]);
  }

  return {
    add(socket, caller) {
      const sockets = households.get(caller.householdId) ?? new Map<WebSocket, Caller>();
      households.set(caller.householdId, sockets.set(socket, caller));
      socket.on('pong', () => unanswered.delete(socket));
      socket.on('close', () => {
        sockets.delete(socket);
        if (sockets.size === 0) households.delete(caller.householdId);
      });
    },

    deliver({ householdId, audience, frame }) {
      for (const [socket, caller] of households.get(householdId) ?? []) {
        if (!isInAudience(caller, audience)) continue;
        if (frame) socket.send(JSON.stringify(frame));
        else socket.close();
      }
    },

    ping() {
      for (const socket of allSockets()) {
        if (unanswered.has(socket)) socket.terminate();
        else socket.ping();
        unanswered.add(socket);
      }
    },

    dropAll() {
      for (const socket of allSockets()) socket.terminate();
    },
  };
}
