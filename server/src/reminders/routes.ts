import { idParams, nothingSchema } from '@pencilled/core/fields';
import { reminderSchema, remindersSchema } from '@pencilled/core/reminders';

import type { Routes } from '../http/server';
import { listPrivateReminders } from './read-reminders';
import { deleteReminder, saveReminder } from './write-reminders';

const deletion = { params: idParams, response: { 200: nothingSchema } };
const saving = { ...deletion, body: reminderSchema.omit({ id: true }) };

export const reminderRoutes: Routes = (server, context) => {
  server.put('/reminders/:id', {
    config: { action: 'editSchedule' },
    schema: saving,
    handler: ({ member, params, body }) =>
      saveReminder(context, member, { ...body, id: params.id, isPrivate: false }),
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
      saveReminder(context, member, { ...body, id: params.id, isPrivate: true }),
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
