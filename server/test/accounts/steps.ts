import { personWith, stranger } from '../support/server';

const deviceName = 'New phone';

export async function makeInvite(parent, invite = { role: 'nanny' }) {
  return (await parent.unlocked.post('/invites', invite)).code;
}

export async function makeChildCode(parent, child) {
  return (await parent.unlocked.post(`/children/${child.id}/code`)).code;
}

export function tryInvite(code, profile = {}) {
  const body = { code, deviceName, displayName: 'Nora', colour: '#a1887f', ...profile };
  return stranger.request('POST', '/sign-in/invite', body);
}

export function tryChildCode(code) {
  return stranger.request('POST', '/sign-in/child', { code, deviceName });
}

export function tryRecoveryCode(code) {
  return stranger.request('POST', '/sign-in/recovery', { code, deviceName });
}

/** The person whom an accepted invite or child code signed in. */
export function signedInBy(response) {
  return personWith(response.body.credentials);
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
