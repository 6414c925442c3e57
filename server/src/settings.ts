import { z } from 'zod';

const KEY_BYTES = 32;
const KEY_HINT = `each key is ${KEY_BYTES} random bytes in base64, as from "openssl rand -base64 ${KEY_BYTES}"`;

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const keySchema = z
  .base64(KEY_HINT)
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === KEY_BYTES, KEY_HINT);

const addressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'each entry is an IP address or a CIDR range',
);

export const serverSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'it must be a postgres:// address' }),
  SEALING_KEYS: z
    .string(KEY_HINT)
    .pipe(listSchema)
    .pipe(z.tuple([keySchema], keySchema)),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRIAL_DAYS: z.coerce.number().int().min(0).default(30),
  TRUSTED_PROXIES: listSchema.pipe(z.array(addressSchema)).default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** A fault that whoever starts the program can mend. Its message is safe to print. */
export class SetupError extends Error {}

/** Reads settings from the environment. An empty value counts as not set. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${name in given ? 'wrong' : 'not set'}: ${message}`;
  });
  throw new SetupError(faults.join('\n'));
}
