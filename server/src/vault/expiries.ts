import type { Expiry } from '@pencilled/core/documents';

import { can, type Viewer, visibleDocuments } from '../access';
import type { Context } from '../context';
import { documents } from '../db/tables/documents';

export async function listExpiries({ db }: Context, viewer: Viewer): Promise<Expiry[]> {
  if (!can(viewer, 'manageDocuments')) return [];
  const { id, memberId, type, expiresOn } = documents;
  return db
    .select({ id, memberId, type, expiresOn })
    .from(documents)
    .where(visibleDocuments(viewer))
    .orderBy(expiresOn, id);
}
