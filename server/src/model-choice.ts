import { z } from 'zod';

import type { Context } from './context';
import { createHostedModel } from './model/hosted-model';
import { modelSettingsSchema } from './model/settings';

export type ModelChoice = Pick<Context, 'model' | 'modelProvider'>;

export const hostedSettingsSchema = modelSettingsSchema.and(
  z.object({ AI_PROVIDER_NAME: z.string().optional() }),
);

export function chooseHostedModel(settings: z.infer<typeof hostedSettingsSchema>): ModelChoice {
  const addresses = [settings.AI_BASE_URL, settings.AI_SPEECH_BASE_URL ?? settings.AI_BASE_URL];
  const hosts = new Set(addresses.map((address) => new URL(address).hostname));
  return {
    model: createHostedModel(settings),
    modelProvider: settings.AI_PROVIDER_NAME ?? [...hosts].join(', '),
  };
}
