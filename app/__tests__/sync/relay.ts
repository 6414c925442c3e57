import { once } from 'node:events';
import { createServer, request as httpRequest } from 'node:http';
import { connect } from 'node:net';

import { createDevice } from '../support/app';
import { server } from '../support/server';

const closers = [];
afterEach(() => closers.splice(0).forEach((close) => close()));

/** A phone whose way to the test's own server leads through a relay that can misbehave. */
export async function createRelayedDevice() {
  const target = new URL(server.apiUrl);
  const sockets = new Set();
  const relay = {
    /** Answers each write in the server's place, as `{ status, code }`. */
    writeAnswer: undefined,
    /** So many writes reach the server and lose their answers on the way back. */
    answersToLose: 0,
    refusesSockets: false,
    writes: [],
    openSockets: () => sockets.size,
    cutSockets: () => sockets.forEach((socket) => socket.destroy()),
  };

  function pass(request, response) {
    const { method, url, headers } = request;
    const isWrite = method !== 'GET' && /^\/(events|proposals|reminders)/.test(url);
    if (isWrite) relay.writes.push(url);
    if (isWrite && relay.writeAnswer) {
      const { status, code } = relay.writeAnswer;
      return response.writeHead(status).end(JSON.stringify({ code, details: {} }));
    }
    const onward = httpRequest(server.apiUrl + url, { method, headers, agent: false }, (answer) => {
      if (isWrite && relay.answersToLose-- > 0) return response.destroy();
      answer.pipe(response.writeHead(answer.statusCode, answer.headers));
    });
    request.pipe(onward).on('error', () => response.destroy());
  }

  function passSocket({ url, headers }, socket) {
    if (relay.refusesSockets) return socket.destroy();
    const onward = connect(Number(target.port), target.hostname);
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    onward.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket) && onward.destroy());
    for (const end of [socket, onward]) end.on('error', () => socket.destroy());
    socket.pipe(onward).pipe(socket);
  }

  const listener = createServer(pass).on('upgrade', passSocket).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  closers.push(() => {
    relay.cutSockets();
    listener.close().closeAllConnections();
  });
  return {
    relay,
    device: { ...createDevice(), apiUrl: `http://127.0.0.1:${listener.address().port}` },
  };
}
