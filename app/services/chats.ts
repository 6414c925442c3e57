import { type MessagePage, messagePageSchema } from '@pencilled/core/chat';
import { nothingSchema } from '@pencilled/core/fields';

import { type Api, api, unlockedApi } from './api';
import { queryClient, UNLOCKED } from './queries';

export interface Chat {
  readonly queryKey: readonly string[];
  loadPage(before: string | undefined): Promise<MessagePage>;
  /** Sending the same id again is harmless. */
  send(id: string, text: string): Promise<void>;
  askAgain(id: string): Promise<void>;
}

function createChat(client: Api, path: string, queryKey: string[]): Chat {
  const refetch = (): Promise<void> => queryClient.invalidateQueries({ queryKey });
  return {
    queryKey,
    loadPage: (before) => client.get(path, messagePageSchema, { before }),
    send: (id, text) => client.put(`${path}/${id}`, nothingSchema, { text }).then(refetch),
    askAgain: (id) => client.post(`${path}/${id}/retry`, nothingSchema).then(refetch),
  };
}

export const familyChat = createChat(api, '/messages', ['chat', 'family']);
export const privateChat = createChat(unlockedApi, '/private/messages', ['chat', UNLOCKED]);

export async function clearPrivateChat(): Promise<void> {
  await unlockedApi.delete('/private/messages');
  await queryClient.resetQueries({ queryKey: privateChat.queryKey });
}
