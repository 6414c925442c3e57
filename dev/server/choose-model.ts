import {
  chooseHostedModel,
  hostedSettingsSchema,
  type ModelChoice,
} from '@pencilled/server/model-choice';
import { readSettings } from '@pencilled/server/settings';

import { createOfflineModel } from './offline-reader/offline-model';

export function chooseModel(): ModelChoice {
  if (!process.env.AI_BASE_URL) return { model: createOfflineModel(), modelProvider: null };
  return chooseHostedModel(readSettings(hostedSettingsSchema, process.env));
}
