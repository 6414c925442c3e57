import { isDeepStrictEqual } from 'node:util';

import { type Edit, type Fields, wouldOverwrite } from '@pencilled/core/record-edits';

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

/**
 * The same for an edit that carries the record as it was seen, in place of a version. An outbox sets
 * an `editConflict` aside, and a form that is still open shows `changedMeanwhile`.
 */
export function refuseOverwrite(
  stored: Fields | undefined,
  edit: Edit,
  conflict: 'editConflict' | 'changedMeanwhile',
): void {
  if (!edit.before) return;
  if (!stored) throw new Refusal('notFound');
  if (wouldOverwrite(stored, edit)) throw new Refusal(conflict);
}
