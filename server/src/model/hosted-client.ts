import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { z } from 'zod';

import { Refusal } from '../refusal';
import type { ModelSettings } from './settings';

export interface Question<Answer> {
  /** Ours alone. Nothing that a user wrote belongs here. */
  readonly instructions: string;
  /** Sent as JSON, so that users' text stays text. */
  readonly data: unknown;
  readonly answerSchema: z.ZodType<Answer>;
}

export interface HostedClient {
  ask<Answer>(question: Question<Answer>, signal: AbortSignal): Promise<Answer>;
}

export function createHostedClient(settings: ModelSettings): HostedClient {
  const api = new OpenAI({
    baseURL: settings.AI_BASE_URL,
    apiKey: settings.AI_API_KEY,
    maxRetries: 0,
  });

  return {
    async ask({ instructions, data, answerSchema }, signal) {
      const completion = await api.chat.completions.create(
        {
          model: settings.AI_MODEL,
          store: false,
          response_format: zodResponseFormat(answerSchema, 'answer'),
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content: JSON.stringify(data) },
          ],
        },
        { signal },
      );
      const content = completion.choices[0]?.message.content;
      if (!content) throw new Refusal('modelFailed');
      return answerSchema.parse(JSON.parse(content));
    },
  };
}
