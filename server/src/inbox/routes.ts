import { idParams, nothingSchema } from '@pencilled/core/fields';
import {
  inboxItemSchema,
  inboxPageSchema,
  itemDetailSchema,
  newTextItemSchema,
} from '@pencilled/core/inbox';
import { z } from 'zod';

import { sendRange } from '../files/send-range';
import { loadOriginal, loadPage, pageParams, sendFile } from '../files/stored-files';
import { textUpload } from '../files/upload';
import { readUpload } from '../files/uploads';
import type { Routes } from '../http/server';
import { addItem } from './add-item';
import { requestReading } from './attempts';
import { deleteItem } from './item-changes';
import { listItems, loadItemDetail, requireOpenItem } from './read-items';

const pageQuery = z.object({ before: z.coerce.number().int().optional() });
const newFilesQuery = idParams.extend({ inChat: z.stringbool().default(false) });

export const inboxRoutes: Routes = (server, context) => {
  server.get('/inbox', {
    config: { action: 'sendToInbox' },
    schema: { querystring: pageQuery, response: { 200: inboxPageSchema } },
    handler: (request) => listItems(context, request.member, request.query.before),
  });

  server.post('/inbox', {
    config: { action: 'sendToInbox' },
    schema: { body: newTextItemSchema, response: { 200: inboxItemSchema } },
    handler: ({ member, body }) => addItem(context, member, body, textUpload(body.text)),
  });

  server.post('/inbox/files', {
    config: { action: 'sendToInbox' },
    schema: { querystring: newFilesQuery, response: { 200: inboxItemSchema } },
    handler: async (request) =>
      addItem(context, request.member, request.query, await readUpload(request)),
  });

  server.get('/inbox/:id', {
    config: { action: 'sendToInbox' },
    schema: { params: idParams, response: { 200: itemDetailSchema } },
    handler: (request) => loadItemDetail(context, request.member, request.params.id),
  });

  server.post('/inbox/:id/reading', {
    config: { action: 'sendToInbox' },
    schema: { params: idParams, response: { 200: inboxItemSchema } },
    handler: (request) => requestReading(context, request.member, request.params.id),
  });

  server.delete('/inbox/:id', {
    config: { action: 'readSourcePhrases' },
    schema: { params: idParams, response: { 200: nothingSchema } },
    handler: (request) => deleteItem(context, request.member, request.params.id),
  });

  server.get('/inbox/:id/pages/:page', {
    config: { action: 'readSourcePhrases' },
    schema: { params: pageParams },
    handler: async ({ member, params }, reply) => {
      const owner = await requireOpenItem(context, member, params.id);
      return sendFile(reply, await loadPage(context, owner, params.page));
    },
  });

  server.get('/inbox/:id/original', {
    config: { action: 'readSourcePhrases' },
    schema: { params: idParams },
    handler: async ({ member, params }, reply) => {
      const owner = await requireOpenItem(context, member, params.id);
      return sendRange(reply, await loadOriginal(context, owner));
    },
  });
};
