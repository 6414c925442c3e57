import { contactDeletionSchema, contactEditSchema } from '@pencilled/core/contacts';
import { idParams, nothingSchema } from '@pencilled/core/fields';
import { noteEditSchema, noteSchema } from '@pencilled/core/notes';

import { writeQuery } from '../household/write-once';
import type { Routes } from '../http/server';
import { deleteContact, saveContact } from './contacts';
import { deleteNote, listNotes, saveNote } from './notes';

export const contactRoutes: Routes = (server, context) => {
  server.put('/contacts/:id', {
    config: { action: 'editContacts' },
    schema: {
      params: idParams,
      querystring: writeQuery,
      body: contactEditSchema,
      response: { 200: nothingSchema },
    },
    handler: ({ member, params, query, body }) =>
      saveContact(context, member, { ...body, id: params.id }, query.writeId),
  });

  server.delete('/contacts/:id', {
    config: { action: 'editContacts' },
    schema: {
      params: idParams,
      body: contactDeletionSchema.nullish(),
      response: { 200: nothingSchema },
    },
    handler: ({ member, params, body }) => deleteContact(context, member, params.id, body?.before),
  });
};

export const noteRoutes: Routes = (server, context) => {
  server.get('/notes', {
    config: { action: 'useFamilyChat' },
    schema: { response: { 200: noteSchema.array() } },
    handler: (request) => listNotes(context, request.member),
  });

  server.put('/notes/:id', {
    config: { action: 'editChildNotes' },
    schema: { params: idParams, body: noteEditSchema, response: { 200: nothingSchema } },
    handler: (request) => saveNote(context, request.member, request.params.id, request.body),
  });

  server.delete('/notes/:id', {
    config: { action: 'editChildNotes' },
    schema: { params: idParams, response: { 200: nothingSchema } },
    handler: (request) => deleteNote(context, request.member, request.params.id),
  });
};
