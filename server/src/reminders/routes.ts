import { idParams, nothingSchema } from '@pencilled/core/fields';
import {
  reminderContentSchema,
  reminderDeletionSchema,
  reminderEditSchema,
  remindersSchema,
} from '@pencilled/core/reminders';

import { writeQuery } from '../household/write-once';
import type { Routes } from '../http/server';
import { listPrivateReminders } from './read-reminders';
import {
  deletePrivateReminder,
  deleteSharedReminder,
  savePrivateReminder,
  saveSharedReminder,
} from './write-reminders';

const write = { params: idParams, response: { 200: nothingSchema } };

export const reminderRoutes: Routes = (server, context) => {
  server.put('/reminders/:id', {
    config: { action: 'editSchedule' },
    schema: { ...write, querystring: writeQuery, body: reminderEditSchema },
    handler: ({ member, params, query, body }) =>
      saveSharedReminder(context, member, { ...body, id: params.id }, query.writeId),
  });

  server.delete('/reminders/:id', {
    config: { action: 'editSchedule' },
    schema: { ...write, body: reminderDeletionSchema.nullish() },
    handler: ({ member, params, body }) =>
      deleteSharedReminder(context, member, params.id, body?.before),
  });

  server.get('/private/reminders', {
    config: { action: 'usePrivateSpace', needsUnlock: true },
    schema: { response: { 200: remindersSchema } },
    handler: ({ member }) => listPrivateReminders(context, member, member.id),
  });

  server.put('/private/reminders/:id', {
    config: { action: 'usePrivateSpace', needsUnlock: true },
    schema: { ...write, body: reminderContentSchema },
    handler: ({ member, params, body }) =>
      savePrivateReminder(context, member, { ...body, id: params.id }),
  });

  server.delete('/private/reminders/:id', {
    config: { action: 'usePrivateSpace', needsUnlock: true },
    schema: write,
    handler: ({ member, params }) => deletePrivateReminder(context, member, params.id),
  });

  server.get('/members/:id/reminders', {
    config: { action: 'readChildReminders', needsUnlock: true },
    schema: { params: idParams, response: { 200: remindersSchema } },
    handler: ({ member, params }) => listPrivateReminders(context, member, params.id),
  });
};
