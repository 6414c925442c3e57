import { LANGUAGES } from '@pencilled/core/fields';
import { openDependencies } from '@pencilled/server/dependencies';
import { runProgram } from '@pencilled/server/program';
import { serve } from '@pencilled/server/serve';

import { chooseModel } from './choose-model';
import { createMissingDatabase } from './databases';
import { hasDemoFamily, seedDemoFamily } from './demo/seed';
import { buildDevServer } from './dev-server';
import { devSettings } from './settings';

await runProgram(async () => {
  const settings = devSettings({ LOG_LEVEL: 'warn', ...process.env });
  await createMissingDatabase(settings.DATABASE_URL);
  const dependencies = await openDependencies(settings, chooseModel());
  for (const language of LANGUAGES) {
    if (!(await hasDemoFamily(dependencies, language)))
      await seedDemoFamily(dependencies, language);
  }
  await serve(await buildDevServer(dependencies), dependencies, settings);
});
