import { type InboxItem, inboxItemSchema } from '@pencilled/core/inbox';

import type { QueuedLetter } from '@/utils/queued-letter';

import { api } from './api';
import { upload } from './upload';

export function sendLetter(
  { id, text, files, inChat }: QueuedLetter,
  onProgress: (share: number) => void,
): Promise<InboxItem> {
  if (files.length === 0) return api.post('/inbox', inboxItemSchema, { id, text, inChat });
  const url = `/inbox/files?id=${id}&inChat=${inChat}`;
  return upload(api, inboxItemSchema, { method: 'POST', url, files, onProgress });
}
