import type { Citation } from '@pencilled/core/chat';

import type { Place } from './links';
import { eventRecordId } from './record-ids';

export const NOTES_PAGE = 'notes';

/** Where a cited record lives. */
export function homeOf({ kind, id, day, memberId }: Citation): Place {
  if (kind === 'event' && day) return { section: 'today', selectedId: eventRecordId(id, day) };
  if (kind === 'reminder') return { section: 'today', selectedId: `reminder:${id}` };
  if (kind === 'privateReminder') return { section: 'private', selectedId: null };
  if (kind === 'trip') return { section: 'trips', selectedId: id };
  if (kind === 'document') return { section: 'documents', selectedId: id };
  if (kind !== 'note') return { section: 'family', selectedId: id };
  if (memberId) return { section: 'family', selectedId: memberId };
  return { section: 'assistant', selectedId: NOTES_PAGE };
}

/** The family chat shows a record on its own right-hand page wherever it can. */
export function placeBesideChat(citation: Citation): Place {
  const { kind, id } = citation;
  if (kind === 'note') return { section: 'assistant', selectedId: NOTES_PAGE };
  if (kind === 'contact') return { section: 'assistant', selectedId: `contact:${id}` };
  const home = homeOf(citation);
  return home.section === 'today' ? { ...home, section: 'assistant' } : home;
}
