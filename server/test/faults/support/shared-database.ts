import { devSettings } from '../../../../dev/server/settings';
import { context } from '../../support/server';

/** Puts the built servers on the ordinary test server's data, which its steps and seed can fill. */
export const ON_TEST_SERVERS_DATABASE = {
  DATABASE_URL: context.pool.options.connectionString,
  SEALING_KEYS: devSettings({}).SEALING_KEYS[0].toString('base64'),
  AI_PROVIDER_NAME: context.modelProvider,
};
