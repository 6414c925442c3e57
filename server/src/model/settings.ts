import { z } from 'zod';

export const modelSettingsSchema = z.object({
  AI_BASE_URL: z.url({
    protocol: /^https?$/,
    error: 'it must be the address of an OpenAI-compatible API',
  }),
  AI_MODEL: z.string('it must name a model that reads pictures'),
  AI_API_KEY: z.string().default('none'),
});
export type ModelSettings = z.infer<typeof modelSettingsSchema>;
