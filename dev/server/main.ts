import { openDependencies } from '@pencilled/server/dependencies';
import { runProgram } from '@pencilled/server/program';
import { serve } from '@pencilled/server/serve';

import { chooseModel } from './choose-model';
import { buildDevServer } from './dev-server';
import { devSettings } from './settings';

await runProgram(async () => {
  const settings = devSettings(process.env);
  const dependencies = await openDependencies(settings, chooseModel());
  await serve(await buildDevServer(dependencies), dependencies, settings);
});
