import { expect, test } from 'vitest';

import { context, controls, createFamily, stranger } from '../support/server';
import { makeInvite, memberSeenBy, setBirthDate, signedInBy, tryInvite } from './steps';

test('an invite is six characters with no look-alikes', async () => {
  const { parent } = await createFamily();

  expect(await makeInvite(parent)).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
});

test.each(['parent', 'nanny', 'driver'])(
  'an invite lets a %s join under their chosen name',
  async (role) => {
    const { parent } = await createFamily();
    const code = await makeInvite(parent, { role });

    const newcomer = signedInBy(await tryInvite(code));

    expect(await memberSeenBy(parent, newcomer)).toMatchObject({
      role,
      displayName: 'Nora',
      colour: '#a1887f',
    });
  },
);

test('an invite typed in lower case with a dash is accepted', async () => {
  const { parent } = await createFamily();
  const code = (await makeInvite(parent)).toLowerCase();

  const response = await tryInvite(` ${code.slice(0, 3)}-${code.slice(3)} `);

  expect(response.status).toBe(200);
});

test('an invite shows its household with the first free colour', async () => {
  const { parent } = await createFamily();
  const code = await makeInvite(parent);

  const invitation = await stranger.post('/sign-in/invitation', { code });

  expect(invitation).toEqual({
    householdName: 'The Volkovs',
    role: 'nanny',
    displayName: '',
    colour: '#e57373',
  });
});

test('a used invite is refused', async () => {
  const { parent } = await createFamily();
  const code = await makeInvite(parent);
  await tryInvite(code);

  expect((await tryInvite(code)).body.code).toBe('usedCode');
});

test('five people redeeming one invite at once make one member', async () => {
  const { parent } = await createFamily();
  const code = await makeInvite(parent);

  const responses = await Promise.all(Array.from({ length: 5 }, () => tryInvite(code)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  expect((await parent.snapshot()).members).toHaveLength(7);
});

test.each([
  ['2027-01-14T08:59:59Z', undefined],
  ['2027-01-14T09:00:00Z', 'expiredCode'],
])('at %s the refusal of an invite made a week before is %s', async (instant, refusal) => {
  const { parent } = await createFamily();
  const code = await makeInvite(parent);

  controls.setClock(instant);

  expect((await tryInvite(code)).body.code).toBe(refusal);
});

test('a revoked invite is refused', async () => {
  const { parent, otherParent } = await createFamily();
  const { id, code } = await parent.unlocked.post('/invites', { role: 'driver' });

  await otherParent.delete(`/codes/${id}`);

  expect((await tryInvite(code)).body.code).toBe('wrongCode');
});

test('parents see who joined with an invite', async () => {
  const { parent, otherParent } = await createFamily();
  const newcomer = signedInBy(await tryInvite(await makeInvite(parent)));

  expect(await otherParent.get('/codes')).toMatchObject([
    {
      role: 'nanny',
      createdBy: parent.id,
      memberId: newcomer.id,
      usedAt: '2027-01-07T09:00:00.000Z',
    },
  ]);
});

test('an invite that expired unused leaves the list', async () => {
  const { parent } = await createFamily();
  await makeInvite(parent);

  controls.setClock('2027-01-15T09:00:00Z');

  expect(await parent.get('/codes')).toEqual([]);
});

test('the database does not hold an invite as it is typed', async () => {
  const { parent } = await createFamily();
  const { id, code } = await parent.unlocked.post('/invites', { role: 'driver' });

  const { rows } = await context.pool.query('select * from codes where id = $1', [id]);

  expect(Object.values(rows[0]).map(String)).not.toContain(code);
});

test('a code is forgotten a month after it expired', async () => {
  const { parent } = await createFamily();
  const code = await makeInvite(parent);
  controls.setClock('2027-02-14T09:00:00Z');

  await controls.runJob('forgetOldCodes');

  expect((await tryInvite(code)).body.code).toBe('wrongCode');
});

test('an older child joins the profile that a parent made', async () => {
  const { parent, sibling } = await createFamily();
  await setBirthDate(parent, sibling, '2010-06-02');
  const code = await makeInvite(parent, { role: 'child', memberId: sibling.id });

  const newcomer = signedInBy(await tryInvite(code, { displayName: 'Leo' }));

  expect(newcomer.id).toBe(sibling.id);
});

test('a child under 16 cannot be invited', async () => {
  const { parent, child } = await createFamily();

  const response = await parent.unlocked.request('POST', '/invites', {
    role: 'child',
    memberId: child.id,
  });

  expect(response.body.code).toBe('invalidInput');
});

test("no invite leads onto an adult's profile", async () => {
  const { parent, nanny } = await createFamily();

  const response = await parent.unlocked.request('POST', '/invites', {
    role: 'child',
    memberId: nanny.id,
  });

  expect(response.status).toBe(404);
});
