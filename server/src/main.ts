import { buildServer } from './app';
import { openDependencies } from './dependencies';
import { chooseHostedModel, hostedSettingsSchema } from './model-choice';
import { runProgram } from './program';
import { serve } from './serve';
import { readSettings, serverSettingsSchema } from './settings';

await runProgram(async () => {
  const settings = readSettings(serverSettingsSchema.and(hostedSettingsSchema), process.env);
  const dependencies = await openDependencies(settings, chooseHostedModel(settings));
  await serve(await buildServer(dependencies), dependencies, settings);
});
