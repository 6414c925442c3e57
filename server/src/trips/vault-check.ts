import { addMonths, type Day } from '@pencilled/core/days';
import { type LockedDocument, mayOwnDocuments } from '@pencilled/core/documents';
import type { ChecklistItem, ChecklistWarning } from '@pencilled/core/trips';

import type { ChecklistItemRow } from '../db/tables/trips';
import type { Traveller } from './built-items';

/** Many countries want a passport that lasts this long after the visit. */
const PASSPORT_MARGIN_MONTHS = 6;

interface Circumstances {
  readonly today: Day;
  readonly returnDate: Day;
  /** The first to expire comes first. */
  readonly vault: readonly LockedDocument[];
}

type VaultCheck = Pick<ChecklistItem, 'document' | 'warning' | 'otherDocuments'>;

function warningFor({ type, expiresOn }: LockedDocument, returnDate: Day): ChecklistWarning | null {
  if (!expiresOn) return null;
  if (expiresOn < returnDate) return 'expiresBeforeReturn';
  const isTight = type === 'passport' && expiresOn <= addMonths(returnDate, PASSPORT_MARGIN_MONTHS);
  return isTight ? 'expiresWithinSixMonths' : null;
}

/**
 * What the vault holds for one item, worked out afresh each time so that it follows a renewal.
 * A visa counts only once a parent links it, since it may be for another country.
 */
export function checkAgainstVault(
  { kind, documentId }: Pick<ChecklistItemRow, 'kind' | 'documentId'>,
  traveller: Traveller,
  { today, returnDate, vault }: Circumstances,
): VaultCheck {
  const chosen = vault.find(({ id }) => id === documentId);
  if (returnDate < today) return { document: chosen ?? null, warning: null, otherDocuments: [] };

  const own = vault.filter(
    ({ memberId, type }) => memberId === traveller.id && type === kind && type !== 'visa',
  );
  const document = chosen ?? own.at(-1);
  if (!document) {
    const isMissing = kind === 'passport' && mayOwnDocuments(traveller);
    return { document: null, warning: isMissing ? 'noPassport' : null, otherDocuments: [] };
  }

  const otherDocuments = (chosen ? [] : own)
    .filter((other) => other !== document && other.expiresOn && other.expiresOn >= today)
    .map((other) => ({ ...other, warning: warningFor(other, returnDate) }));
  return { document, warning: warningFor(document, returnDate), otherDocuments };
}
