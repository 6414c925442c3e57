import { ANY_ID, rowsOfHousehold } from '../../family/stored';
import { REQUESTS } from '../../roles/requests/all';
import { createFamily } from '../../support/server';
import { personOn } from './family';

/** Node refuses a much longer one before the server sees it. */
const LONGEST_URL = 2_000;

/** A form becomes bytes, so that they can be spoilt too. */
async function contentOf({ body, headers }) {
  if (!(body instanceof FormData)) return { body, headers };
  const form = new Response(body);
  return { body: Buffer.from(await form.arrayBuffer()), headers: Object.fromEntries(form.headers) };
}

function escapeForUrl(value) {
  const text = typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  return encodeURIComponent(text);
}

function urlOf(pattern, request) {
  const path = pattern.replace(/:(\w+)/g, (_, key) => escapeForUrl(request[key]));
  const query = Object.entries(request.query)
    .filter(([, value]) => value !== null)
    .map(([key, value]) => `${key}=${escapeForUrl(value)}`);
  return `${path}?${query.join('&')}`.slice(0, LONGEST_URL);
}

/** For a line of the role table: a new family, a `valid` request of theirs, and a way to `send` one. */
export async function prepareCall(server, { name, route, answers }) {
  const family = await createFamily();
  const caller = [family.parent, family.child, family.nanny][
    [answers.owner, answers.child, answers.nanny].indexOf('yes')
  ];
  const made = (await REQUESTS[name]?.({ ...family, caller, insider: caller })) ?? {};
  const { body, headers } = await contentOf(made);
  const [method, pattern] = route.split(' ');
  const isRead = method === 'GET';

  const valid = {
    ...(pattern.includes(':id') && { id: made.id }),
    ...(pattern.includes(':page') && { page: 1 }),
    ...(body && { body }),
    query: {
      ...(isRead && { before: null }),
      ...Object.fromEntries(new URLSearchParams(made.query)),
    },
  };

  function send(request) {
    const person = personOn(server, caller.credentials);
    const client = answers.locked === '-' ? person : person.unlocked;
    const url = urlOf(pattern, request);
    return client.request(method, url, isRead ? undefined : request.body, headers);
  }

  const realIds = [...new Set((await rowsOfHousehold(family.householdId)).match(ANY_ID))];
  return { family, realIds, isRead, valid, send };
}
