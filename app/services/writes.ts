import { contactDeletionSchema, contactEditSchema } from '@pencilled/core/contacts';
import { eventDeletionSchema, eventEditSchema } from '@pencilled/core/event-edits';
import { eventFieldsSchema } from '@pencilled/core/events';
import { idSchema as id } from '@pencilled/core/fields';
import { approvalSchema, memberChangeSchema } from '@pencilled/core/proposals';
import { reminderDeletionSchema, reminderEditSchema } from '@pencilled/core/reminders';
import { restorationSchema } from '@pencilled/core/skipped-dates';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';

/** A change that may be made with no connection. `id` is that of the record that it changes. */
export const writeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('addEvent'), id, body: eventFieldsSchema }),
  z.object({ kind: z.literal('editEvent'), id, body: eventEditSchema }),
  z.object({ kind: z.literal('deleteEvent'), id, body: eventDeletionSchema }),
  z.object({ kind: z.literal('restoreDate'), id, body: restorationSchema }),
  z.object({ kind: z.literal('propose'), id, body: memberChangeSchema }),
  z.object({ kind: z.literal('approve'), id, body: approvalSchema }),
  z.object({ kind: z.literal('reject'), id }),
  z.object({ kind: z.literal('saveReminder'), id, writeId: id, body: reminderEditSchema }),
  z.object({ kind: z.literal('deleteReminder'), id, body: reminderDeletionSchema.optional() }),
  z.object({ kind: z.literal('saveContact'), id, writeId: id, body: contactEditSchema }),
  z.object({ kind: z.literal('deleteContact'), id, body: contactDeletionSchema.optional() }),
]);
export type Write = z.infer<typeof writeSchema>;

export type Decision = Extract<Write, { kind: 'approve' | 'reject' }>;
type EventEditWrite = Extract<Write, { kind: 'editEvent' | 'deleteEvent' | 'restoreDate' }>;
export type RecordWrite = Extract<
  Write,
  { kind: 'saveReminder' | 'deleteReminder' | 'saveContact' | 'deleteContact' }
>;

export function isDecision(write: Write): write is Decision {
  return write.kind === 'approve' || write.kind === 'reject';
}

export function isEventEdit(write: Write): write is EventEditWrite {
  return write.kind === 'editEvent' || write.kind === 'deleteEvent' || write.kind === 'restoreDate';
}

export function isRecordWrite(write: Write): write is RecordWrite {
  return ['saveReminder', 'deleteReminder', 'saveContact', 'deleteContact'].includes(write.kind);
}

const ROUTES: Record<Write['kind'], { method: string; path: string }> = {
  addEvent: { method: 'PUT', path: '/events/:id' },
  editEvent: { method: 'POST', path: '/events/:id/edit' },
  deleteEvent: { method: 'POST', path: '/events/:id/deletion' },
  restoreDate: { method: 'POST', path: '/events/:id/restoration' },
  propose: { method: 'PUT', path: '/proposals/:id' },
  approve: { method: 'POST', path: '/proposals/:id/approval' },
  reject: { method: 'POST', path: '/proposals/:id/rejection' },
  saveReminder: { method: 'PUT', path: '/reminders/:id' },
  deleteReminder: { method: 'DELETE', path: '/reminders/:id' },
  saveContact: { method: 'PUT', path: '/contacts/:id' },
  deleteContact: { method: 'DELETE', path: '/contacts/:id' },
};

export function requestFor(write: Write): AxiosRequestConfig {
  const { method, path } = ROUTES[write.kind];
  return {
    method,
    url: path.replace(':id', write.id),
    params: 'writeId' in write ? { writeId: write.writeId } : {},
    data: 'body' in write ? write.body : {},
  };
}
