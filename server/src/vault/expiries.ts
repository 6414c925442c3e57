import type { Expiry, LockedDocument } from '@pencilled/core/documents';

import { can, type Viewer, visibleDocuments } from '../access';
import type { Context } from '../context';
import { documents } from '../db/tables/documents';

/** The first to expire comes first. */
export function listLockedDocuments({ db }: Context, viewer: Viewer): Promise<LockedDocument[]> {
  const { id, memberId, type, expiresOn } = documents;
  return db
    .select({ id, memberId, type, expiresOn })
    .from(documents)
    .where(visibleDocuments(viewer))
    .orderBy(expiresOn, id);
}

export async function listExpiries(context: Context, viewer: Viewer): Promise<Expiry[]> {
  if (!can(viewer, 'manageDocuments')) return [];
  const all = await listLockedDocuments(context, viewer);
  return all.flatMap(({ expiresOn, ...document }) => (expiresOn ? { ...document, expiresOn } : []));
}
