import { eventDeletionSchema, eventEditSchema } from '@pencilled/core/event-edits';
import { eventSearchSchema } from '@pencilled/core/event-search';
import { eventFieldsSchema, eventRangeSchema, eventSchema } from '@pencilled/core/events';
import { idParams, nothingSchema } from '@pencilled/core/fields';
import { restorationSchema } from '@pencilled/core/skipped-dates';

import type { Routes } from '../http/server';
import { getEvent, listEvents, listMatchingEvents } from './read-events';
import { createEvent, deleteEvent, editEvent, restoreDate } from './write-events';

export const calendarRoutes: Routes = (server, context) => {
  server.get('/events', {
    config: { action: 'readSchedule' },
    schema: { querystring: eventRangeSchema, response: { 200: eventSchema.array() } },
    handler: (request) => listEvents(context, request.member, request.query),
  });

  // The words travel in a body, since a proxy may log a URL.
  server.post('/events/search', {
    config: { action: 'readSchedule' },
    schema: { body: eventSearchSchema, response: { 200: eventSchema.array() } },
    handler: (request) => listMatchingEvents(context, request.member, request.body.text),
  });

  server.get('/events/:id', {
    config: { action: 'readSchedule' },
    schema: { params: idParams, response: { 200: eventSchema } },
    handler: (request) => getEvent(context, request.member, request.params.id),
  });

  server.put('/events/:id', {
    config: { action: 'editSchedule' },
    schema: { params: idParams, body: eventFieldsSchema, response: { 200: nothingSchema } },
    handler: (request) => createEvent(context, request.member, request.params.id, request.body),
  });

  server.post('/events/:id/edit', {
    config: { action: 'editSchedule' },
    schema: { params: idParams, body: eventEditSchema, response: { 200: nothingSchema } },
    handler: (request) => editEvent(context, request.member, request.params.id, request.body),
  });

  server.post('/events/:id/deletion', {
    config: { action: 'editSchedule' },
    schema: { params: idParams, body: eventDeletionSchema, response: { 200: nothingSchema } },
    handler: (request) => deleteEvent(context, request.member, request.params.id, request.body),
  });

  server.post('/events/:id/restoration', {
    config: { action: 'editSchedule' },
    schema: { params: idParams, body: restorationSchema, response: { 200: nothingSchema } },
    handler: (request) => restoreDate(context, request.member, request.params.id, request.body),
  });
};
