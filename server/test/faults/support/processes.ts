import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { toClient } from '../../../../dev/test/support/people';
import { SERVER_BUNDLE_FOLDER } from '../../../../scripts/server-bundle';
import { sendTo } from './http';
import { STALL_MS, until } from './waiting';

const NODE_FLAGS = [
  '--max-old-space-size=256',
  '--import',
  new URL('usage-report.js', import.meta.url).href,
];

/** Runs one of the built programs to its end. */
export function runToEnd(program, settings, ...values) {
  return spawnSync(process.execPath, [`${SERVER_BUNDLE_FOLDER}/${program}`, ...values], {
    env: settings,
    encoding: 'utf8',
    timeout: STALL_MS,
    killSignal: 'SIGKILL',
  });
}

/** The built server. The database and the model both know it by its name. */
export function createServerProcess(name, settings) {
  let child;
  let exit;
  let log = [];

  const isRunning = () => child?.exitCode === null && child.signalCode === null;
  const url = () => log.find(({ msg }) => msg?.includes('listening at'))?.msg.replace(/.* /, '');
  const send = (request) => sendTo(url(), request);

  async function start(changes = {}) {
    if (isRunning()) return;
    const env = { ...settings, PGAPPNAME: name, AI_API_KEY: name, ...changes };
    child = spawn(process.execPath, [...NODE_FLAGS, `${SERVER_BUNDLE_FOLDER}/main.js`], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    exit = once(child, 'close');
    log = [];
    createInterface(child.stdout).on('line', (line) => line && log.push(JSON.parse(line)));
    await until(() => url() || !isRunning());
    if (!isRunning()) throw new Error(`The ${name} server did not start`);
  }

  /** Gives the exit code. */
  async function end(signal) {
    child?.kill(signal);
    return (await exit)?.[0];
  }

  async function peakMemoryMb() {
    const from = log.length;
    child.kill('SIGUSR2');
    const usage = await until(() => log.slice(from).find((line) => line.maxRSS));
    return usage.maxRSS / 1_024;
  }

  return {
    name,
    url,
    send,
    start,
    end,
    peakMemoryMb,
    kill: () => end('SIGKILL'),
    log: () => log,
    stranger: toClient(send),
  };
}
