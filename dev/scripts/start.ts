/** `npm run dev`: prepares the database, then runs the API with its worker, and Expo. */
import { LANGUAGES } from '@pencilled/core/fields';
import { openDependencies } from '@pencilled/server/dependencies';
import { runProgram } from '@pencilled/server/program';
import type { ServerSettings } from '@pencilled/server/settings';
import concurrently from 'concurrently';

import { DEMO_LOGINS } from '../demo-logins';
import { chooseModel } from '../server/choose-model';
import { createMissingDatabase } from '../server/databases';
import { hasDemoFamily, seedDemoFamily } from '../server/demo/seed';
import { devSettings } from '../server/settings';

const EXPO_PORT = process.env.EXPO_PORT || '8081';

async function prepareDatabase(settings: ServerSettings): Promise<void> {
  await createMissingDatabase(settings.DATABASE_URL);
  const dependencies = await openDependencies(settings, chooseModel());
  for (const language of LANGUAGES) {
    if (await hasDemoFamily(dependencies, language)) continue;
    await seedDemoFamily(dependencies, language);
  }
  await dependencies.pool.end();
}

function printDirections({ PORT }: ServerSettings): void {
  console.log(`
Pencilled is starting. Letters are read by ${process.env.AI_BASE_URL || 'the offline reader'}.

  In a browser  http://localhost:${EXPO_PORT}
  On a phone    Open your development build (docs/phone-builds.md) on this network and choose
                this computer, port ${EXPO_PORT}. It finds the API, on port ${PORT}, by itself.
  Demo logins   Under "New phone?" enter ${DEMO_LOGINS.en.parent.code} or ${DEMO_LOGINS.ru.parent.code},
                or pick any member in the Dev panel at the right edge.
`);
}

await runProgram(async () => {
  // The API listens on every interface, so that a phone on the same network reaches it.
  const environment = { HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...process.env };
  const settings = devSettings(environment);
  await prepareDatabase(settings);
  printDirections(settings);

  const api = { name: 'api', command: 'tsx watch --clear-screen=false dev/server/main.ts' };
  const app = { name: 'app', command: `expo start --dev-client --port ${EXPO_PORT}`, cwd: 'dev' };
  const appEnvironment = {
    EXPO_PUBLIC_DEV_API_PORT: settings.PORT,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const commands = [
    { ...api, env: environment },
    { ...app, env: appEnvironment },
  ];
  await concurrently(commands, { killOthersOn: ['success', 'failure'] }).result.catch(() => {
    process.exitCode = 1;
  });
});
