import type { Model } from '@pencilled/server/model/model';

import { createOfflineChatModel } from './chat/offline-chat-model';
import { createOfflineDocumentModel } from './documents/offline-document-model';
import { createOfflineLetterModel } from './letters/offline-letter-model';
import { createOfflineTranscriber } from './pictures/offline-transcriber';

/** Does the model's jobs with OCR and plain rules, so that Pencilled runs with no AI key. */
export function createOfflineModel(): Model {
  return {
    ...createOfflineTranscriber(),
    ...createOfflineLetterModel(),
    ...createOfflineChatModel(),
    ...createOfflineDocumentModel(),
  };
}
