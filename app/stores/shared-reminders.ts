import type { Reminder, ReminderFields } from '@pencilled/core/reminders';

import { services } from '@/services/device/services';

import { queueWrite } from './outbox-store';
import { showFailure } from './toast-store';

export function saveSharedReminder({ id, ...body }: Reminder): Promise<void> {
  return queueWrite({ kind: 'saveReminder', id, writeId: services().phone.randomId(), body });
}

export function addSharedReminder(fields: ReminderFields): Promise<void> {
  return saveSharedReminder({ ...fields, id: services().phone.randomId(), done: false });
}

export function proposeReminder(reminder: ReminderFields): Promise<void> {
  const id = services().phone.randomId();
  return queueWrite({ kind: 'propose', id, body: { kind: 'addReminder', reminder } });
}

export function tickSharedReminder(reminder: Reminder): void {
  saveSharedReminder({ ...reminder, done: !reminder.done }).catch(showFailure);
}

export function deleteSharedReminder(id: string): Promise<void> {
  return queueWrite({ kind: 'deleteReminder', id });
}
