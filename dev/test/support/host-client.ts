import { spawn } from 'node:child_process';
import { once } from 'node:events';

import axios from 'axios';

import type { Controls } from '../../server/testing/test-server';
import { toFamily } from './people';

type RemoteControls = {
  [Name in keyof Controls]: (
    ...values: Parameters<Controls[Name]>
  ) => Promise<Awaited<ReturnType<Controls[Name]>>>;
};

const http = axios.create({ adapter: 'http', proxy: false });

/** Starts the host for a whole test run, and returns what stops it. */
export async function startHost() {
  const host = spawn(process.execPath, ['--import', 'tsx', 'dev/server/testing/host.ts'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(host, 'exit');
  const [address] = await Promise.race([once(host.stdout, 'data'), exit]);
  if (host.exitCode !== null) throw new Error('The test servers could not start');

  process.env.TEST_HOST_URL = String(address).trim();
  host.stdout.pipe(process.stdout);
  return async () => {
    host.stdin.end();
    await exit;
  };
}

async function askHost(path: string, body = {}) {
  const response = await http.post(process.env.TEST_HOST_URL + path, body);
  return response.data.result;
}

/** A real server with a running worker and an empty database. */
export async function startHostedServer() {
  const apiUrl: string = await askHost('/start');
  const controls = new Proxy({} as RemoteControls, {
    get:
      (_target, name) =>
      (...values: unknown[]) =>
        askHost('/control', { apiUrl, name, values }),
  });

  async function send({ method, url, headers, body }) {
    const response = await http.request({
      method,
      url: apiUrl + url,
      headers: body === undefined ? { ...headers, 'content-type': false } : headers,
      data: body,
      validateStatus: null,
    });
    return { status: response.status, headers: response.headers, body: response.data };
  }

  return {
    apiUrl,
    controls,
    send,
    createFamily: async (options = {}) => toFamily(send, await controls.createFamily(options)),
    seedDemoFamily: async (language) => toFamily(send, await controls.seedDemoFamily(language)),
    stop: () => askHost('/stop', { apiUrl }),
  };
}
