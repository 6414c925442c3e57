import {
  readSettings,
  type ServerSettings,
  serverSettingsSchema,
} from '@pencilled/server/settings';

import { DATABASE_URL } from './databases';

/** Known to all, so it protects nothing. Production has no default key. */
const DEV_SEALING_KEY = Buffer.from('pencilled-development-key-000000').toString('base64');

export function devSettings(environment: Record<string, string | undefined>): ServerSettings {
  return readSettings(serverSettingsSchema, {
    DATABASE_URL,
    SEALING_KEYS: DEV_SEALING_KEY,
    ...environment,
  });
}
