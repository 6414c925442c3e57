import path from 'node:path';

import serveFiles from '@fastify/static';
import Fastify from 'fastify';

import { runExpo } from '../../scripts/expo';

interface ServedApp {
  readonly url: string;
  close(): Promise<void>;
}

/** Builds the dev entry for a browser, as optimised as a release, and serves it on loopback. */
export async function serveWebBuild(): Promise<ServedApp> {
  await runExpo('dev', ['export', '--platform', 'web', '--no-minify']);
  const server = Fastify({ forceCloseConnections: true });
  await server.register(serveFiles, { root: path.resolve('dev/dist') });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}
