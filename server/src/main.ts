import { buildServer } from './app';
import { openDependencies } from './dependencies';
import { createHostedModel } from './model/hosted-model';
import { modelSettingsSchema } from './model/settings';
import { runProgram } from './program';
import { serve } from './serve';
import { readSettings, serverSettingsSchema } from './settings';

await runProgram(async () => {
  const settings = readSettings(serverSettingsSchema.and(modelSettingsSchema), process.env);
  const dependencies = await openDependencies(settings, createHostedModel(settings));
  await serve(await buildServer(dependencies), dependencies, settings);
});
