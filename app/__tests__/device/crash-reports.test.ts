import { randomUUID } from 'node:crypto';

import * as Sentry from '@sentry/react-native';
import axios from 'axios';

import { startCrashReports } from '@/services/device/crash-reports';
import { Failure } from '@/utils/failure';

import { createFamily, server } from '../support/server';

// These tests run the real SDK, which posts with `fetch` when it has no native part.
const post = jest.fn(async () => ({ status: 200, headers: new Map() }));
globalThis.fetch = post;

async function reportOf(makeError) {
  post.mockClear();
  const crashReports = startCrashReports(`${server.apiUrl.replace('//', '//key@')}/1`);

  crashReports.report(await makeError());
  await Sentry.flush();
  return Buffer.from(post.mock.lastCall[1].body).toString();
}

test.each([
  ['chat', '/messages', { text: 'I am being bullied' }, 'bullied'],
  ['vault', '/documents', { number: '533380006' }, '533380006'],
])(
  'a report of a failed %s request holds nothing that was sent',
  async (_name, path, body, secret) => {
    const { token } = (await createFamily({ consent: false })).parent.credentials;

    const report = await reportOf(async () => {
      const headers = { authorization: `Bearer ${token}` };
      const error = await axios
        .put(`${server.apiUrl}${path}/${randomUUID()}`, body, { headers })
        .catch((thrown) => thrown);
      Sentry.addBreadcrumb({ category: 'console', message: secret });
      Sentry.setContext('request', error.toJSON().config);
      return new TypeError(`Could not send\n    at ${secret} (${token}:1:2)`, { cause: error });
    });

    expect(report).toContain('"type":"TypeError"');
    expect(report).not.toContain(secret);
    expect(report).not.toContain(token);
  },
);

test('a report says where in the bundle the error arose', async () => {
  expect(await reportOf(() => new RangeError('Not a day'))).toMatch(
    /bundle","lineno":\d+,"colno":\d+/,
  );
});

test('a refusal is reported by its code, without its details', async () => {
  const report = await reportOf(() => new Failure('alreadyDecided', { name: 'Olga' }));

  expect(report).toContain('"code":"alreadyDecided"');
  expect(report).not.toContain('Olga');
});

test('with no DSN, Sentry is not started', () => {
  const before = Sentry.getClient();

  startCrashReports(undefined);

  expect(Sentry.getClient()).toBe(before);
});
