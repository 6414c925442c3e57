import { randomUUID } from 'node:crypto';

import { useHousehold } from '@/stores/household-store';
import { queueWrite } from '@/stores/outbox-store';
import { sync } from '@/stores/sync-store';

import { editOf, someEvent } from '../../../server/test/calendar/steps';
import { openApp } from '../support/app';

/** Opens the app, lets it store its copy, and takes the signal away. */
export async function openOffline(person) {
  const device = await openApp(person);
  await sync();
  await device.appEvents.setConnected(false);
  return device;
}

export async function reconnect(device) {
  await device.appEvents.setConnected(true);
  await sync();
}

/** What saving the event form does. */
export function saveNewEvent(known = {}) {
  return queueWrite({ kind: 'addEvent', id: randomUUID(), body: someEvent(known) });
}

export function saveEdit({ id }, changes) {
  const shown = useHousehold.getState().snapshot.events.find((event) => event.id === id);
  return queueWrite({ kind: 'editEvent', id, body: editOf(shown, changes) });
}
