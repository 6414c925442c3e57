import { inspect } from 'node:util';

import { beforeEach, expect, test } from 'vitest';

import { completionOf } from '../../../dev/server/testing/loopback-model';
import { CASES } from '../roles/table';
import { controls } from '../support/server';
import { createParent, openSocket } from './support/family';
import { pathsIn, spoil } from './support/odd-requests';
import { SEED } from './support/seed';
import { useServers } from './support/servers';
import { ON_TEST_SERVERS_DATABASE } from './support/shared-database';
import { prepareCall } from './support/valid-calls';

const { first, model } = await useServers(ON_TEST_SERVERS_DATABASE);

const TRIES_FOR_EACH_FIELD = 5;

// A private card's routes are those of any card, and the socket has a test of its own.
const ROUTES = CASES.filter(({ name }) => !name.endsWith('(private)') && name !== 'GET /socket');
const LISTS = ['/snapshot', '/notices', '/trips', '/inbox', '/messages'];

const EMPTY_PAGE = { text: '', isLegible: true };
const EMPTY_LETTER = { title: '', kind: 'letter', findings: [] };
const EMPTY_DOCUMENT = {
  type: 'other',
  holder: '',
  number: '',
  country: '',
  expiryQuote: '',
  expiresOn: '',
};

beforeEach(() => {
  controls.setClock(new Date().toISOString());
  const anyAnswer = { ...EMPTY_PAGE, ...EMPTY_LETTER, ...EMPTY_DOCUMENT };
  model.willReply(completionOf(JSON.stringify(anyAnswer)));
});

function isFault({ status, body }) {
  const isOurRefusal = Boolean(body.details);
  return status >= 500 || (status >= 400 && !isOurRefusal);
}

async function findBrokenLists({ parent }) {
  const responses = await Promise.all(LISTS.map((path) => parent.request('GET', path)));
  return LISTS.filter((_, index) => isFault(responses[index]));
}

test.each(ROUTES.map((line, index) => [line.name, line, SEED * 100_000 + index * 1_000]))(
  '%s meets odd requests without a fault',
  async (_, line, firstSeed) => {
    let call = await prepareCall(first, line);
    const tries = TRIES_FOR_EACH_FIELD * pathsIn(call.valid).length + 1;
    const faults = [];

    for (let turn = 0; turn < tries; turn += 1) {
      const request = spoil(call.valid, call.realIds, firstSeed + turn);
      const response = await call.send(request);
      const sent = inspect(request, { depth: 4, maxStringLength: 80 });
      if (isFault(response)) faults.push(`${response.status} to ${sent}`);
      if (response.status !== 200 || call.isRead) continue;

      // An accepted write may have stored something that cannot be read, or used its record up.
      for (const path of await findBrokenLists(call.family)) faults.push(`${path} after ${sent}`);
      call = await prepareCall(first, line);
    }

    expect(faults).toEqual([]);
    expect((await call.send(call.valid)).status).toBe(200);
  },
);

test('a socket that sends a large frame is closed as too big', async () => {
  const { socket, closed } = await openSocket(first, await createParent(first));

  socket.send('я'.repeat(1_000));

  expect(await closed).toBe(1009);
});
