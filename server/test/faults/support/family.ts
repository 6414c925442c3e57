import { once } from 'node:events';

import { SOCKET_PROTOCOL } from '@pencilled/core/frames';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { toPerson } from '../../../../dev/test/support/people';

const deviceName = 'Phone';

/** A person who calls one server. `on(other)` is the same person calling another. */
export function personOn(server, credentials) {
  return { ...toPerson(server.send, { credentials }), on: (other) => personOn(other, credentials) };
}

/** The parent of a new household, who has agreed to the assistant. */
export async function createParent(server, timeZone = 'Europe/London') {
  const household = { name: 'The Parkers', language: 'en', timeZone, displayName: 'Sam' };
  const { credentials } = await server.stranger.post('/households', { ...household, deviceName });
  const parent = personOn(server, credentials);
  await parent.put('/consent', { agreed: true });
  return parent;
}

export async function inviteNanny(parent) {
  return (await parent.unlocked.post('/invites', { role: 'nanny' })).code;
}

export async function join(server, code) {
  const joining = { code, deviceName, displayName: 'Nora', colour: '#a1887f' };
  return personOn(server, (await server.stranger.post('/sign-in/invite', joining)).credentials);
}

/** `heard` holds the type of each frame so far. */
export async function openSocket(server, { credentials }) {
  const socket = new WebSocket(`${server.url()}/socket`, [SOCKET_PROTOCOL, credentials.token]);
  const heard = [];
  socket.on('message', (data) => heard.push(JSON.parse(String(data)).type));
  onTestFinished(() => socket.terminate());
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return { socket, heard, closed };
}
