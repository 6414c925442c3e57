import { idParams, nothingSchema } from '@pencilled/core/fields';
import {
  itemChangeSchema,
  newItemSchema,
  tripDetailSchema,
  tripSaveSchema,
  tripSummarySchema,
} from '@pencilled/core/trips';

import type { Routes } from '../http/server';
import { listTripSummaries, loadTrip } from './read-trips';
import { addChecklistItem, changeChecklistItem, deleteChecklistItem } from './write-checklists';
import { deleteTrip, saveTrip } from './write-trips';

export const tripRoutes: Routes = (server, context) => {
  server.get('/trips', {
    config: { action: 'manageTrips' },
    schema: { response: { 200: tripSummarySchema.array() } },
    handler: (request) => listTripSummaries(context, request.member),
  });

  server.get('/trips/:id', {
    config: { action: 'manageTrips' },
    schema: { params: idParams, response: { 200: tripDetailSchema } },
    handler: (request) => loadTrip(context, request.member, request.params.id),
  });

  server.put('/trips/:id', {
    config: { action: 'manageTrips' },
    schema: { params: idParams, body: tripSaveSchema, response: { 200: nothingSchema } },
    handler: ({ member, params, body }) => saveTrip(context, member, params.id, body),
  });

  server.delete('/trips/:id', {
    config: { action: 'manageTrips' },
    schema: { params: idParams, response: { 200: nothingSchema } },
    handler: (request) => deleteTrip(context, request.member, request.params.id),
  });

  server.post('/trips/:id/items', {
    config: { action: 'manageTrips' },
    schema: { params: idParams, body: newItemSchema, response: { 200: nothingSchema } },
    handler: ({ member, params, body }) => addChecklistItem(context, member, params.id, body),
  });

  server.put('/checklist-items/:id', {
    config: { action: 'manageTrips' },
    schema: { params: idParams, body: itemChangeSchema, response: { 200: nothingSchema } },
    handler: ({ member, params, body }) => changeChecklistItem(context, member, params.id, body),
  });

  server.delete('/checklist-items/:id', {
    config: { action: 'manageTrips' },
    schema: { params: idParams, response: { 200: nothingSchema } },
    handler: (request) => deleteChecklistItem(context, request.member, request.params.id),
  });
};
