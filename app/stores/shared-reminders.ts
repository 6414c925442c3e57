import type { Edit } from '@pencilled/core/record-edits';
import type { Reminder, ReminderContent, ReminderFields } from '@pencilled/core/reminders';

import { services } from '@/services/device/services';

import { queueWrite } from './outbox-store';
import { showFailure } from './toast-store';

function saveReminder(id: string, body: Edit<ReminderContent>): Promise<void> {
  return queueWrite({ kind: 'saveReminder', id, writeId: services().phone.randomId(), body });
}

export function addSharedReminder(fields: ReminderFields): Promise<void> {
  return saveReminder(services().phone.randomId(), { ...fields, done: false });
}

export function editSharedReminder(
  { id, ...before }: Reminder,
  changes: Partial<ReminderContent>,
): Promise<void> {
  return saveReminder(id, { ...before, ...changes, before });
}

export function proposeReminder(reminder: ReminderFields): Promise<void> {
  const id = services().phone.randomId();
  return queueWrite({ kind: 'propose', id, body: { kind: 'addReminder', reminder } });
}

export function tickSharedReminder(reminder: Reminder): void {
  editSharedReminder(reminder, { done: !reminder.done }).catch(showFailure);
}

export function deleteSharedReminder({ id, ...before }: Reminder): Promise<void> {
  return queueWrite({ kind: 'deleteReminder', id, body: { before } });
}
