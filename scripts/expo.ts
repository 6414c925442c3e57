import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs one of Expo's commands to its end, with no use of the network. */
export async function runExpo(projectFolder: string, words: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...words], {
    cwd: projectFolder,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
