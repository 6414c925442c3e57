import type { Action } from '@pencilled/core/actions';
import { z } from 'zod';

export const sectionSchema = z.enum([
  'today',
  'week',
  'inbox',
  'assistant',
  'documents',
  'trips',
  'family',
  'private',
  'settings',
  'more',
]);
export type Section = z.infer<typeof sectionSchema>;

export type SectionParams = Record<Section, { selectedId?: string | null } | undefined>;

/** Each section's icon, and what a member must be allowed to do to have it. */
export const SECTIONS = {
  today: { icon: 'calendar-today', action: 'readSchedule' },
  week: { icon: 'view-week', action: 'readSchedule' },
  inbox: { icon: 'inbox', action: 'sendToInbox' },
  assistant: { icon: 'forum', action: 'useFamilyChat' },
  documents: { icon: 'folder', action: 'manageDocuments' },
  trips: { icon: 'bag-suitcase', action: 'manageTrips' },
  family: { icon: 'account-multiple', action: 'readSchedule' },
  private: { icon: 'lock', action: 'usePrivateSpace' },
  settings: { icon: 'cog', action: 'useOwnAccount' },
  more: { icon: 'dots-horizontal', action: 'useOwnAccount' },
} as const satisfies Record<Section, { icon: string; action: Action }>;

/** The bottom bar has no room for these, so More lists them. */
export const SECTIONS_UNDER_MORE = ['documents', 'trips', 'family', 'private', 'settings'] as const;

export function isUnderMore(section: Section): boolean {
  return SECTIONS_UNDER_MORE.some((each) => each === section);
}
