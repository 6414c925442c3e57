import { once } from 'node:events';

import { SetupError } from './settings';

/** Runs an entry point. A fault in the set-up ends it with its message and no stack. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** The same signal a second time ends the process at once. */
export function whenAskedToEnd(): Promise<unknown> {
  return Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
