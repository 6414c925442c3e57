import { type InboxItem, inboxItemSchema } from '@pencilled/core/inbox';

import { Failure } from '@/utils/failure';
import type { LocalFile } from '@/utils/local-file';
import type { QueuedLetter } from '@/utils/queued-letter';

import { api } from './api';
import { services } from './device/services';
import { upload } from './upload';

function readText(file: LocalFile): Promise<string> {
  return services()
    .files.readText(file)
    .catch(() => Promise.reject(new Failure('fileUnreadable')));
}

export async function sendLetter(
  { id, textFile, files, inChat }: QueuedLetter,
  onProgress: (share: number) => void,
): Promise<InboxItem> {
  if (textFile) {
    return api.post('/inbox', inboxItemSchema, { id, inChat, text: await readText(textFile) });
  }
  const url = `/inbox/files?id=${id}&inChat=${inChat}`;
  return upload(api, inboxItemSchema, { method: 'POST', url, files, onProgress });
}
