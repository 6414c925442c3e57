import { createHostedModel } from '@pencilled/server/model/hosted-model';
import type { Model } from '@pencilled/server/model/model';
import { modelSettingsSchema } from '@pencilled/server/model/settings';
import { readSettings } from '@pencilled/server/settings';

import { createOfflineModel } from './offline-reader/offline-model';

export function chooseModel(): Model {
  if (!process.env.AI_BASE_URL) return createOfflineModel();
  return createHostedModel(readSettings(modelSettingsSchema, process.env));
}
