/** These need no server of their own, so the app's tests can use them too. */
import { randomUUID } from 'node:crypto';

export const DENTIST = { name: 'Dr Lane', phone: '020 7946 0000', relation: 'Dentist' };
export const ALLERGY = { text: 'Allergic to peanuts', remembered: false };
export const RUBY = {
  displayName: 'Ruby',
  otherNames: ['Руби'],
  classes: ['Year 2'],
  birthDate: '2020-05-01',
  colour: '#e57373',
};

export async function addContact(parent, known = {}) {
  const id = randomUUID();
  await parent.put(`/contacts/${id}`, { ...DENTIST, ...known });
  return id;
}

export async function addNote(parent, child, known = {}) {
  const id = randomUUID();
  await parent.put(`/notes/${id}`, { ...ALLERGY, childId: child.id, ...known });
  return id;
}

export function setRole(parent, member, role) {
  return parent.unlocked.request('PUT', `/members/${member.id}/role`, { role });
}

export function remove(parent, member) {
  return parent.unlocked.request('DELETE', `/members/${member.id}`);
}

export function handOver(owner, member) {
  return owner.unlocked.request('PUT', '/household/owner', { ownerId: member.id });
}
