/** Steps for server and app tests alike. */
import { randomUUID } from 'node:crypto';

import { someEvent } from '../calendar/steps';

export const REMINDER = {
  kind: 'addReminder',
  reminder: { text: 'Buy a present', date: '2027-01-09', time: '10:00' },
};

export function propose(person, change, id = randomUUID()) {
  return person.put(`/proposals/${id}`, change);
}

export function proposeEvent(person, known = {}) {
  return propose(person, { kind: 'addEvent', event: someEvent(known) });
}

/** Returns the response whatever its status. */
export function approve(person, card, change = card.change) {
  return person.request('POST', `/proposals/${card.id}/approval`, change);
}

export function reject(person, card) {
  return person.request('POST', `/proposals/${card.id}/rejection`, {});
}

export async function eventsOf(person) {
  return (await person.snapshot()).events;
}

export async function statusOf(person, card) {
  return (await person.get(`/proposals/${card.id}`)).status;
}

export async function snapshotTagOf(person) {
  return (await person.request('GET', '/snapshot')).headers.etag;
}
