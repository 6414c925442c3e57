import { z } from 'zod';

const addressSchema = z.url({
  protocol: /^https?$/,
  error: 'it must be the address of an OpenAI-compatible API',
});

export const modelSettingsSchema = z.object({
  AI_BASE_URL: addressSchema,
  AI_MODEL: z.string('it must name a model that reads pictures'),
  AI_API_KEY: z.string().default('none'),
  /** Without it, voice notes are kept and played, but not read. */
  AI_SPEECH_MODEL: z.string().optional(),
  /** Without it, speech goes to `AI_BASE_URL` with `AI_API_KEY`. */
  AI_SPEECH_BASE_URL: addressSchema.optional(),
  AI_SPEECH_API_KEY: z.string().default('none'),
});
export type ModelSettings = z.infer<typeof modelSettingsSchema>;
