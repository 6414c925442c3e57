import { randomBytes } from 'node:crypto';

import { afterAll, beforeEach } from 'vitest';

import { startLoopbackModel } from '../../../../dev/server/testing/loopback-model';
import { createEmptyDatabase, meddleWith } from './database';
import { replyWith, TRIP_FINDING } from './letters';
import { createServerProcess } from './processes';

export function newKey() {
  return randomBytes(32).toString('base64');
}

/** Gives a test file two processes of the built server on one database, running at each test. */
export async function useServers(given = {}) {
  const model = await startLoopbackModel();
  const settings = {
    DATABASE_URL: given.DATABASE_URL ?? (await createEmptyDatabase(afterAll)),
    SEALING_KEYS: newKey(),
    PORT: '0',
    TRUSTED_PROXIES: '127.0.0.1',
    AI_BASE_URL: model.baseUrl,
    AI_MODEL: 'reader',
    ...given,
  };
  const servers = ['first', 'second'].map((name) => createServerProcess(name, settings));
  const [first, second] = servers;
  const database = await meddleWith(settings.DATABASE_URL, servers);

  beforeEach(async () => {
    model.willReply(replyWith([TRIP_FINDING]));
    await Promise.all(servers.map((server) => server.start()));
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.kill()));
    await model.close();
  });

  const otherThan = (server) => (server === first ? second : first);
  return { first, second, otherThan, database, model, settings };
}
