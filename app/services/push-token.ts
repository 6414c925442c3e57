import { nothingSchema } from '@pencilled/core/fields';

import { api } from './api';

export function registerPushToken(token: string): Promise<void> {
  return api.put('/push-token', nothingSchema, { token });
}
