import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { SOCKET_PROTOCOL } from '@pencilled/core/frames';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { publish } from '../../src/live/publish';
import { context, server } from './server';

const address = await server.listen({ host: '127.0.0.1', port: 0 });

/** Opens a person's socket. `frames()` gives all that was published to it before the call. */
export async function openSocket(person) {
  const socket = new WebSocket(`${address}/socket`, [SOCKET_PROTOCOL, person.credentials.token]);
  const heard = [];
  socket.on('message', (data) => heard.push(JSON.parse(String(data))));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());
  const closed = once(socket, 'close');
  const { household } = await person.snapshot();

  // Frames arrive in order, so a marker's arrival shows that nothing else is on its way.
  async function frames() {
    const marker = { type: 'household.changed', id: randomUUID() } as const;
    await publish(context, household.id, [{ loginId: person.credentials.loginId }], marker);
    await vi.waitUntil(() => heard.at(-1)?.id === marker.id, { timeout: 10_000, interval: 5 });
    heard.pop();
    return [...heard];
  }

  return { frames, closed };
}
