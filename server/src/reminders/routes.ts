import { idParams, nothingSchema } from '@pencilled/core/fields';
import { reminderSchema, remindersSchema } from '@pencilled/core/reminders';

import { writeQuery } from '../household/write-once';
import type { Routes } from '../http/server';
import { listPrivateReminders } from './read-reminders';
import { deleteReminder, savePrivateReminder, saveSharedReminder } from './write-reminders';

const deletion = { params: idParams, response: { 200: nothingSchema } };
const saving = { ...deletion, body: reminderSchema.omit({ id: true }) };

export const reminderRoutes: Routes = (server, context) => {
  server.put('/reminders/:id', {
    config: { action: 'editSchedule' },
    schema: { ...saving, querystring: writeQuery },
    handler: ({ member, params, query, body }) =>
      saveSharedReminder(context, member, { ...body, id: params.id }, query.writeId),
  });

  server.delete('/reminders/:id', {
    config: { action: 'editSchedule' },
    schema: deletion,
    handler: ({ member, params }) =>
      deleteReminder(context, member, { id: params.id, isPrivate: false }),
  });

  server.get('/private/reminders', {
    config: { action: 'usePrivateSpace', needsUnlock: true },
    schema: { response: { 200: remindersSchema } },
    handler: ({ member }) => listPrivateReminders(context, member, member.id),
  });

  server.put('/private/reminders/:id', {
    config: { action: 'usePrivateSpace', needsUnlock: true },
    schema: saving,
    handler: ({ member, params, body }) =>
      savePrivateReminder(context, member, { ...body, id: params.id }),
  });

  server.delete('/private/reminders/:id', {
    config: { action: 'usePrivateSpace', needsUnlock: true },
    schema: deletion,
    handler: ({ member, params }) =>
      deleteReminder(context, member, { id: params.id, isPrivate: true }),
  });

  server.get('/members/:id/reminders', {
    config: { action: 'readChildReminders', needsUnlock: true },
    schema: { params: idParams, response: { 200: remindersSchema } },
    handler: ({ member, params }) => listPrivateReminders(context, member, params.id),
  });
};
