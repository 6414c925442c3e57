/** The operator's command, `npm run admin`. It takes the same settings as the server. */
import { openDependencies } from './dependencies';
import { chooseHostedModel, hostedSettingsSchema } from './model-choice';
import { runProgram } from './program';
import { readSettings, serverSettingsSchema } from './settings';
import { runAdminCommand } from './subscription/admin-commands';

await runProgram(async () => {
  const settings = readSettings(serverSettingsSchema.and(hostedSettingsSchema), process.env);
  const dependencies = await openDependencies(settings, chooseHostedModel(settings));
  console.log(await runAdminCommand(dependencies, process.argv.slice(2)));
  await dependencies.pool.end();
});
