import { createHostedChatModel } from '../chat/hosted-chat-model';
import { createHostedLetterModel } from '../reading/hosted-letter-model';
import { createHostedDocumentModel } from '../vault/hosted-document-model';
import { createHostedClient } from './hosted-client';
import { createHostedTranscriber } from './hosted-transcriber';
import type { Model } from './model';
import type { ModelSettings } from './settings';

/** The model behind an OpenAI-compatible API. */
export function createHostedModel(settings: ModelSettings): Model {
  const client = createHostedClient(settings);
  return {
    ...createHostedTranscriber(client),
    ...createHostedLetterModel(client),
    ...createHostedChatModel(client),
    ...createHostedDocumentModel(client),
  };
}
