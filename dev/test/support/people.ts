import { UNLOCK_HEADER } from '@pencilled/core/unlock';

/**
 * Calls the API with some headers. `get`, `post`, `put` and `delete` return the body and throw on
 * a refusal. `request` returns `{ status, headers, body }` whatever the status.
 */
export function toClient(send, getHeaders = async () => ({})) {
  async function request(method, url, body = undefined, headers = {}) {
    return send({ method, url, body, headers: { ...(await getHeaders()), ...headers } });
  }

  const succeeding =
    (method) =>
    async (url, body = undefined) => {
      const response = await request(method, url, body);
      if (response.status < 400) return response.body;
      throw new Error(`${method} ${url} answered ${response.status} ${response.body.code}`);
    };

  return {
    request,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    delete: succeeding('DELETE'),
  };
}

/** A signed-in member. `person.unlocked` makes the same calls just after unlocking. */
export function toPerson(send, { credentials, recoveryCode = '' }) {
  const session = { authorization: `Bearer ${credentials.token}` };
  const client = toClient(send, async () => session);
  const unlocked = toClient(send, async () => {
    const { unlockToken } = await client.post('/unlock', { vaultKey: credentials.vaultKey });
    return { ...session, [UNLOCK_HEADER]: unlockToken };
  });

  return {
    ...client,
    unlocked,
    credentials,
    recoveryCode,
    id: credentials.memberId,
    snapshot: () => client.get('/snapshot'),
  };
}

export function toFamily(send, { householdId, logins }) {
  return {
    householdId,
    parent: toPerson(send, logins.parent),
    otherParent: toPerson(send, logins.otherParent),
    child: toPerson(send, logins.child),
    sibling: toPerson(send, logins.sibling),
    nanny: toPerson(send, logins.nanny),
    driver: toPerson(send, logins.driver),
  };
}
