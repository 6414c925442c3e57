import { idSchema, instantSchema } from '@pencilled/core/fields';
import type { ItemKind } from '@pencilled/core/inbox';
import { z } from 'zod';

import type { Failure } from './failure';
import { isPicture, type LocalFile, localFileSchema } from './local-file';

export const storedLetterSchema = z.object({
  /** The inbox item takes the same id, so sending it twice is harmless. */
  id: idSchema,
  /** Text waits in a file, since it may be long, from the chat or of a document. */
  textFile: localFileSchema.nullable(),
  files: z.array(localFileSchema),
  inChat: z.boolean(),
  /** Null for what was shared while signed out, which goes with whoever signs in. */
  loginId: idSchema.nullable(),
  createdAt: instantSchema,
});

/** A letter that is still on the phone. */
export interface QueuedLetter extends z.infer<typeof storedLetterSchema> {
  /** How much of it has been sent, from 0 to 1. */
  readonly progress?: number;
  /** Why the last try did not go through. */
  readonly failure?: Failure;
}

export function filesOfQueued({ textFile, files }: QueuedLetter): LocalFile[] {
  return textFile ? [textFile] : files;
}

export function kindOfQueued({ files: [file] }: QueuedLetter): ItemKind {
  if (!file || file.mimeType.startsWith('text/')) return 'text';
  if (isPicture(file)) return 'photo';
  return file.mimeType.startsWith('audio/') ? 'voice' : 'pdf';
}
