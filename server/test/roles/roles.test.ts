import { expect, test } from 'vitest';

import { ANY_ID, rowsOfHousehold } from '../family/stored';
import { createFamily, personWith, server, stranger } from '../support/server';
import { NEW_HOUSEHOLD } from './requests/accounts';
import { REQUESTS } from './requests/all';
import { CASES, WORDS } from './table';

async function createOutsider() {
  const outsider = personWith((await stranger.post('/households', NEW_HOUSEHOLD)).credentials);
  await outsider.put('/consent', { agreed: true });
  return outsider;
}

async function prepare({ name, route }, people) {
  const { id, query = '', body, headers, send } = (await REQUESTS[name]?.(people)) ?? {};
  const [method, path] = route.split(' ');
  const url = path.replace(':id', id).replace(':page', '1') + query;
  return send ?? ((client) => client.request(method, url, body, headers));
}

function wordFor({ status, body }) {
  return status === 200 ? 'yes' : (WORDS[body.code] ?? body.code);
}

async function answerToOutsider(householdId, call) {
  const before = await rowsOfHousehold(householdId);
  const response = await call();

  const shownIds = JSON.stringify(response.body).match(ANY_ID) ?? [];
  const sawOurs = shownIds.some((id) => before.includes(id));
  const changedOurs = (await rowsOfHousehold(householdId)) !== before;
  return sawOurs || changedOurs ? 'let-in' : wordFor(response);
}

test('every route is in the table', () => {
  const routes = server.routeNames.filter((route) => !route.includes(' /dev/'));

  expect(new Set(CASES.map(({ route }) => route))).toEqual(new Set(routes));
});

test.each(CASES.map((line) => [line.name, line]))(
  '%s answers as the table says',
  async (_, line) => {
    const [family, outsider] = await Promise.all([createFamily(), createOutsider()]);
    const { parent: owner, otherParent, child, nanny, driver } = family;
    const needsUnlock = line.answers.locked !== '-';
    const clientOf = (person) => (needsUnlock ? person.unlocked : person);

    async function ask(caller, client = clientOf(caller)) {
      const send = await prepare(line, { ...family, caller, insider: caller });
      return wordFor(await send(client));
    }

    // Those who are allowed come last, since their call may end what the others need.
    const intrude = await prepare(line, { ...family, caller: outsider, insider: owner });
    expect({
      outsider: await answerToOutsider(family.householdId, () => intrude(clientOf(outsider))),
      nobody: await ask(owner, stranger),
      locked: needsUnlock ? await ask(owner, owner) : '-',
      driver: await ask(driver),
      nanny: await ask(nanny),
      child: await ask(child),
      parent: await ask(otherParent),
      owner: await ask(owner),
    }).toEqual(line.answers);
  },
);
