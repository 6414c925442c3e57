import { messagePageQuery, messagePageSchema, newMessageSchema } from '@pencilled/core/chat';
import { idParams, nothingSchema } from '@pencilled/core/fields';
import type { FastifyContextConfig } from 'fastify';

import type { Caller } from '../access';
import type { Routes } from '../http/server';
import { type Chat, listMessages } from './read-messages';
import { clearPrivateChat, retryMessage, sendMessage } from './send-messages';

interface ChatAddress {
  readonly path: string;
  readonly config: FastifyContextConfig;
  readonly chatOf: (caller: Caller) => Chat;
}

const CHATS: ChatAddress[] = [
  {
    path: '/messages',
    config: { action: 'useFamilyChat' },
    chatOf: () => ({ privateLoginId: null }),
  },
  {
    path: '/private/messages',
    config: { action: 'usePrivateSpace', needsUnlock: true },
    chatOf: (caller) => ({ privateLoginId: caller.loginId }),
  },
];

export const chatRoutes: Routes = (server, context) => {
  for (const { path, config, chatOf } of CHATS) {
    server.get(path, {
      config,
      schema: { querystring: messagePageQuery, response: { 200: messagePageSchema } },
      handler: ({ member, query }) => listMessages(context, member, chatOf(member), query.before),
    });

    server.put(`${path}/:id`, {
      config,
      schema: { params: idParams, body: newMessageSchema, response: { 200: nothingSchema } },
      handler: ({ member, params, body }) =>
        sendMessage(context, member, chatOf(member), { id: params.id, text: body.text }),
    });

    server.post(`${path}/:id/retry`, {
      config,
      schema: { params: idParams, response: { 200: nothingSchema } },
      handler: ({ member, params }) => retryMessage(context, member, chatOf(member), params.id),
    });
  }

  server.delete('/private/messages', {
    config: { action: 'usePrivateSpace', needsUnlock: true },
    schema: { response: { 200: nothingSchema } },
    handler: ({ member }) => clearPrivateChat(context, member),
  });
};
