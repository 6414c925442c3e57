import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import serveFiles from '@fastify/static';
import Fastify from 'fastify';

interface ServedApp {
  readonly url: string;
  close(): Promise<void>;
}

/** Builds the dev entry for a browser, as optimised as a release, and serves it on loopback. */
export async function serveWebBuild(): Promise<ServedApp> {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = Fastify({ forceCloseConnections: true });
  await server.register(serveFiles, { root: path.resolve('dev/dist') });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}
