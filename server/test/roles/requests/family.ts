import { randomUUID } from 'node:crypto';

import { signInAs } from '../../accounts/steps';
import { addEvent } from '../../calendar/steps';
import { addContact, addNote, ALLERGY, DENTIST, RUBY } from '../../family/steps';
import { NEW_HOUSEHOLD, PROFILE } from './accounts';

const anInvite = ({ parent }) => parent.unlocked.post('/invites', { role: 'nanny' });

async function aNewChild({ parent }) {
  const id = randomUUID();
  await parent.put(`/children/${id}`, RUBY);
  return { id };
}

export const FAMILY_REQUESTS = {
  'PUT /household': () => ({ body: NEW_HOUSEHOLD }),
  'GET /household/export': ({ parent }) => addEvent(parent),
  'PUT /household/owner': ({ otherParent }) => ({ body: { ownerId: otherParent.id } }),
  'PUT /children/:id': ({ child }) => ({ id: child.id, body: RUBY }),
  'POST /children/:id/code': ({ child }) => ({ id: child.id }),
  'DELETE /children/:id/devices': ({ child }) => ({ id: child.id }),
  'GET /children/:id/logins': ({ child }) => ({ id: child.id }),
  'DELETE /logins/:id': async ({ parent, child }) => ({
    id: (await signInAs(child, parent)).credentials.loginId,
  }),
  'PUT /members/:id/profile': ({ nanny }) => ({ id: nanny.id, body: PROFILE }),
  'PUT /members/:id/role': ({ nanny }) => ({ id: nanny.id, body: { role: 'parent' } }),
  'PUT /members/:id/ai-permission': ({ child }) => ({ id: child.id, body: { allowed: false } }),
  'DELETE /members/:id': aNewChild,
  'POST /invites': () => ({ body: { role: 'parent' } }),
  'GET /codes': anInvite,
  'DELETE /codes/:id': anInvite,
  'PUT /contacts/:id': async ({ parent }) => ({ id: await addContact(parent), body: DENTIST }),
  'DELETE /contacts/:id': async ({ parent }) => ({ id: await addContact(parent) }),
  'GET /notes': async ({ parent, child }) => ({ id: await addNote(parent, child) }),
  'PUT /notes/:id': async ({ parent, child }) => ({
    id: await addNote(parent, child),
    body: { ...ALLERGY, childId: null },
  }),
  'DELETE /notes/:id': async ({ parent, child }) => ({ id: await addNote(parent, child) }),
};
