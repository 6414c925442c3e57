import { expect, test } from 'vitest';

import { buildServer } from '../src/app';
import { context, createFamily, stranger } from './support/server';

test('the health check needs no session', async () => {
  expect(await stranger.get('/health')).toEqual({ ok: true });
});

test('a request with no session is told that it is signed out', async () => {
  const response = await stranger.request('GET', '/snapshot');

  expect(response).toMatchObject({ status: 401, body: { code: 'signedOut' } });
});

test('an unknown path is answered with a code', async () => {
  const response = await stranger.request('GET', '/nowhere');

  expect(response).toMatchObject({ status: 404, body: { code: 'notFound' } });
});

test.each([
  ['a broken escape', '/events/%E0'],
  ['an overlong id', `/events/${'a'.repeat(200)}`],
])('a path with %s is answered with a code', async (_, path) => {
  const response = await stranger.request('GET', path);

  expect(response).toMatchObject({ status: 400, body: { code: 'invalidInput' } });
});

test('a body of the wrong shape is answered with a code', async () => {
  const response = await stranger.request('POST', '/households', { name: 7 });

  expect(response).toMatchObject({ status: 400, body: { code: 'invalidInput' } });
});

test('no answer may be kept in a cache', async () => {
  const { parent } = await createFamily();

  const response = await parent.request('GET', '/snapshot');

  expect(response.headers['cache-control']).toBe('no-store');
});

test('a route that names no action cannot be added', async ({ onTestFinished }) => {
  const server = await buildServer(context);
  onTestFinished(() => server.close());

  expect(() => server.get('/forgotten', () => 'open to all')).toThrow('names no action');
});

test('an address that calls too often is refused', async ({ onTestFinished }) => {
  const server = await buildServer({ ...context, requestsPerMinute: 1 });
  onTestFinished(() => server.close());
  await server.inject('/health');

  const response = await server.inject('/health');

  expect(response.json().code).toBe('tooManyRequests');
});
