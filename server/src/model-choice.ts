import { z } from 'zod';

import type { Context } from './context';
import { createHostedModel } from './model/hosted-model';
import { modelSettingsSchema } from './model/settings';

export type ModelChoice = Pick<Context, 'model' | 'modelProvider'>;

export const hostedSettingsSchema = modelSettingsSchema.and(
  z.object({ AI_PROVIDER_NAME: z.string().optional() }),
);

export function chooseHostedModel(settings: z.infer<typeof hostedSettingsSchema>): ModelChoice {
  return {
    model: createHostedModel(settings),
    modelProvider: settings.AI_PROVIDER_NAME ?? new URL(settings.AI_BASE_URL).hostname,
  };
}
