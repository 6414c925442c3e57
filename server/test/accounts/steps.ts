import { personWith, stranger } from '../support/server';

const deviceName = 'New phone';

export async function makeInvite(parent, invite = { role: 'nanny' }) {
  return (await parent.unlocked.post('/invites', invite)).code;
}

export async function makeChildCode(parent, child) {
  return (await parent.unlocked.post(`/children/${child.id}/code`)).code;
}

export function tryInvite(code, known = {}) {
  const body = { code, deviceName, displayName: 'Nora', colour: '#a1887f', ...known };
  return stranger.request('POST', '/sign-in/invite', body);
}

export function tryChildCode(code, known = {}) {
  return stranger.request('POST', '/sign-in/child', { code, deviceName, ...known });
}

export function tryRecoveryCode(code) {
  return stranger.request('POST', '/sign-in/recovery', { code, deviceName });
}

/** The person whom an accepted invite or child code signed in. */
export function signedInBy({ body }) {
  return { ...personWith(body.credentials), recoveryCode: body.recoveryCode };
}

/** A new login for the child, by a code that the parent makes. */
export async function signInAs(child, parent) {
  return signedInBy(await tryChildCode(await makeChildCode(parent, child)));
}

export async function onSecondPhone(person) {
  return personWith((await tryRecoveryCode(person.recoveryCode)).body);
}

export async function isSignedIn(person) {
  return (await person.request('GET', '/snapshot')).status === 200;
}

export async function memberSeenBy(person, { id }) {
  return (await person.snapshot()).members.find((member) => member.id === id);
}

export async function setBirthDate(parent, child, birthDate) {
  await parent.put(`/children/${child.id}`, { ...(await memberSeenBy(parent, child)), birthDate });
}
