import type { ChatModel } from '../chat/chat-model';
import type { LetterModel } from '../reading/letter-model';
import type { DocumentModel } from '../vault/document-model';
import type { Transcriber } from './transcriber';

/** All that Pencilled asks of an AI model. Every method takes one input and an abort signal. */
export type Model = Transcriber & LetterModel & ChatModel & DocumentModel;
