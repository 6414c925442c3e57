import OpenAI, { APIError, toFile } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

import { PICTURE_TYPE } from '../files/pictures';
import type { FileContent } from '../files/upload';
import { Refusal } from '../refusal';
import type { ModelSettings } from './settings';

export interface Question<Answer> {
  /** Ours alone. Nothing that a user wrote belongs here. */
  readonly instructions: string;
  /** A JPEG, or a value that is sent as JSON so that users' text stays text. */
  readonly data: unknown;
  readonly answerSchema: z.ZodType<Answer>;
}

export interface HostedClient {
  ask<Answer>(question: Question<Answer>, signal: AbortSignal): Promise<Answer>;
  listen(recording: FileContent, signal: AbortSignal): Promise<string>;
}

const BUSY_STATUSES = [429, 503];

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });
const transcriptionSchema = z.object({ text: z.string() });

/** Every option that the library would take from an `OPENAI_*` variable is given here. */
function connect(baseURL: string, apiKey: string): OpenAI {
  // No option turns this one off, and its headers may hold another service's key.
  delete process.env.OPENAI_CUSTOM_HEADERS;
  return new OpenAI({
    baseURL,
    apiKey,
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  });
}

function toContent(data: unknown): OpenAI.ChatCompletionUserMessageParam['content'] {
  if (!Buffer.isBuffer(data)) return JSON.stringify(data);
  const url = `data:${PICTURE_TYPE};base64,${data.toString('base64')}`;
  return [{ type: 'image_url', image_url: { url, detail: 'high' } }];
}

/** A refusal and a cut-off answer both come with status 200. */
function answerIn(completion: unknown): unknown {
  const [{ message, finish_reason: finish }] = completionSchema.parse(completion).choices;
  if (message.refusal || finish === 'content_filter') throw new Refusal('modelRefused');
  if (finish === 'length') throw new Refusal('modelCutOff');
  return JSON.parse(message.content ?? '');
}

function refuseIfBusy(error: unknown): never {
  const isBusy = error instanceof APIError && BUSY_STATUSES.includes(error.status);
  throw isBusy ? new Refusal('modelBusy') : error;
}

export function createHostedClient(settings: ModelSettings): HostedClient {
  const api = connect(settings.AI_BASE_URL, settings.AI_API_KEY);
  const speechApi = settings.AI_SPEECH_BASE_URL
    ? connect(settings.AI_SPEECH_BASE_URL, settings.AI_SPEECH_API_KEY)
    : api;

  return {
    async ask({ instructions, data, answerSchema }, signal) {
      const request: OpenAI.ChatCompletionCreateParamsNonStreaming = {
        model: settings.AI_MODEL,
        store: false,
        response_format: zodResponseFormat(answerSchema, 'answer'),
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: toContent(data) },
        ],
      };
      const completion = await api.chat.completions.create(request, { signal }).catch(refuseIfBusy);
      return answerSchema.parse(answerIn(completion));
    },

    async listen({ bytes, mediaType }, signal) {
      const model = settings.AI_SPEECH_MODEL;
      if (!model) throw new Refusal('cannotHear');
      // The service tells a recording's format by its file name.
      const name = mediaType.replace('audio/', 'voice-note.');
      const file = await toFile(bytes, name, { type: mediaType });
      const heard = await speechApi.audio.transcriptions
        .create({ model, file }, { signal })
        .catch(refuseIfBusy);
      return transcriptionSchema.parse(heard).text;
    },
  };
}
