import { expect, test } from 'vitest';

import { readSettings, serverSettingsSchema } from '../src/settings';

const KEY = Buffer.alloc(32, 1).toString('base64');
const REQUIRED = { DATABASE_URL: 'postgres://127.0.0.1/pencilled', SEALING_KEYS: KEY };

test.each([
  [{ SEALING_KEYS: undefined }, 'SEALING_KEYS is not set'],
  [{ SEALING_KEYS: '' }, 'SEALING_KEYS is not set'],
  [{ SEALING_KEYS: 'c2hvcnQ=' }, 'SEALING_KEYS is wrong'],
  [{ DATABASE_URL: 'mysql://127.0.0.1/pencilled' }, 'DATABASE_URL is wrong'],
  [{ PORT: 'eighty' }, 'PORT is wrong'],
  [{ TRUSTED_PROXIES: 'everyone' }, 'TRUSTED_PROXIES is wrong'],
])('%o stops the server with "%s"', (change, message) => {
  expect(() => readSettings(serverSettingsSchema, { ...REQUIRED, ...change })).toThrow(message);
});

test('keys may be listed with a comma and a space', () => {
  const environment = { ...REQUIRED, SEALING_KEYS: `${KEY}, ${KEY}` };

  expect(readSettings(serverSettingsSchema, environment).SEALING_KEYS).toHaveLength(2);
});

test('a trial lasts 30 days unless set', () => {
  expect(readSettings(serverSettingsSchema, REQUIRED).TRIAL_DAYS).toBe(30);
});
