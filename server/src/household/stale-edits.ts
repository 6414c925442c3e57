import { isDeepStrictEqual } from 'node:util';

import { Refusal } from '../refusal';

/**
 * Refuses an edit of a record that has since been changed or deleted. The repeat of a save whose
 * answer was lost passes, since it changes nothing. A new record has no version.
 */
export function refuseStaleEdit(
  stored: { readonly version: number } | undefined,
  { version, ...fields }: { readonly version?: number },
): void {
  if (version === undefined) return;
  if (!stored) throw new Refusal('notFound');
  const changesNothing = isDeepStrictEqual({ ...stored, ...fields }, stored);
  if (stored.version !== version && !changesNothing) throw new Refusal('changedMeanwhile');
}
