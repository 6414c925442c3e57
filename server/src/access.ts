import type { Action } from '@pencilled/core/actions';
import type { Answer, Citation } from '@pencilled/core/chat';
import { type Day, hasReachedAge, wallClockAt } from '@pencilled/core/days';
import type { CalendarEvent } from '@pencilled/core/events';
import type { Member, Role } from '@pencilled/core/members';
import { and, eq, inArray, isNull, ne, or, type SQL, sql } from 'drizzle-orm';

import { chatMessages } from './db/tables/chat';
import { documents } from './db/tables/documents';
import type { HouseholdRow } from './db/tables/households';
import { inboxItems } from './db/tables/inbox';
import { type MemberRow, members } from './db/tables/members';
import { notes } from './db/tables/notes';
import { type ProposalRow, proposals } from './db/tables/proposals';
import { reminders } from './db/tables/reminders';
import { checklistItems, trips } from './db/tables/trips';
import { Refusal } from './refusal';

/** A member, with what they may do today. */
export interface Viewer {
  readonly id: string;
  readonly householdId: string;
  readonly household: HouseholdRow;
  /** In the household's zone. */
  readonly today: Day;
  readonly actions: readonly Action[];
}

/** The viewer behind a request. */
export interface Caller extends Viewer {
  readonly loginId: string;
  readonly sessionId: string;
  readonly isUnlocked: boolean;
  readonly hasSavedRecoveryCode: boolean;
}

/** Who hears a socket frame: those who match every given field of any one entry. */
export type Audience = readonly { action?: Action; memberId?: string; loginId?: string }[];

type Filter = SQL | undefined;

const EVERYONE: Action[] = ['useOwnAccount', 'usePrivateSpace', 'readSchedule', 'sendToInbox'];
const AT_HOME: Action[] = [...EVERYONE, 'readSourcePhrases', 'useFamilyChat'];
const GROWN_UPS: Action[] = ['takeChildren', 'leaveHousehold'];

const ROLE_ACTIONS: Record<Role, Action[]> = {
  parent: [
    ...AT_HOME,
    ...GROWN_UPS,
    'editSchedule',
    'decideProposals',
    'readWholeInbox',
    'editContacts',
    'readChildNotes',
    'editChildNotes',
    'readChildReminders',
    'readDocuments',
    'manageDocuments',
    'manageTrips',
    'manageFamily',
    'manageSubscription',
    'exportCalendar',
  ],
  child: [...AT_HOME, 'proposeEvents', 'shareRemindersWithParents'],
  nanny: [...AT_HOME, ...GROWN_UPS, 'proposeEvents', 'readChildNotes', 'proposeChildNotes'],
  driver: [...EVERYONE, ...GROWN_UPS],
};

const NEEDED_FOR_CITED: Partial<Record<Citation['kind'], Action>> = {
  reminder: 'useFamilyChat',
  note: 'useFamilyChat',
  trip: 'manageTrips',
  document: 'readDocuments',
};

const ADULT_AGE = 18;
const NO_ROWS = sql`false`;

export function toViewer(
  { id, role, birthDate }: Pick<MemberRow, 'id' | 'role' | 'birthDate'>,
  household: HouseholdRow,
  now: Date,
): Viewer {
  const today = wallClockAt(now, household.timeZone).day;
  const actions = [...ROLE_ACTIONS[role]];
  if (id === household.ownerId) actions.push('ownHousehold');
  if (role === 'child' && birthDate && hasReachedAge(birthDate, ADULT_AGE, today)) {
    actions.push('readDocuments', 'leaveHousehold');
  }
  return { id, householdId: household.id, household, today, actions };
}

export function can(viewer: Viewer, action: Action): boolean {
  return viewer.actions.includes(action);
}

export function requireAction(viewer: Viewer, action: Action): void {
  if (!can(viewer, action)) throw new Refusal('notAllowed');
}

export function requireUnlock(caller: Caller): void {
  if (!caller.isUnlocked) throw new Refusal('needsUnlock');
}

export function isInAudience(caller: Viewer & { loginId?: string }, audience: Audience): boolean {
  return audience.some(
    ({ action, memberId = caller.id, loginId = caller.loginId }) =>
      memberId === caller.id && loginId === caller.loginId && (!action || can(caller, action)),
  );
}

export function eventAsSeenBy(viewer: Viewer, event: CalendarEvent): CalendarEvent {
  return {
    ...event,
    sourcePhrase: can(viewer, 'readSourcePhrases') ? event.sourcePhrase : '',
    sourceItemId: can(viewer, 'readWholeInbox') ? event.sourceItemId : null,
  };
}

export function memberAsSeenBy(viewer: Viewer, member: Member): Member {
  if (member.id === viewer.id || can(viewer, 'readChildNotes')) return member;
  return { ...member, birthDate: null };
}

export function visibleInboxItems(viewer: Viewer): Filter {
  return and(
    eq(inboxItems.householdId, viewer.householdId),
    can(viewer, 'readWholeInbox') ? undefined : eq(inboxItems.submittedBy, viewer.id),
  );
}

/** A driver sees only the status of their items, as do all but parents of an identity document. */
export function mayOpenInboxItem(viewer: Viewer, { subject }: { subject: string }): boolean {
  return can(viewer, subject === 'identityDocument' ? 'manageDocuments' : 'readSourcePhrases');
}

/** The family's cards that need no unlock: none that is private, and none of a document. */
export function visibleFamilyProposals(viewer: Viewer): Filter {
  if (!can(viewer, 'readSourcePhrases')) return NO_ROWS;
  return and(
    eq(proposals.householdId, viewer.householdId),
    isNull(proposals.privateLoginId),
    ne(proposals.kind, 'addDocument'),
    can(viewer, 'decideProposals') ? undefined : eq(proposals.authorId, viewer.id),
    can(viewer, 'manageTrips') ? undefined : ne(proposals.kind, 'addTrip'),
  );
}

/** Only for what these cards did to the schedule, which every member reads. Never send them out. */
export function approvedAlterations(viewer: Viewer): Filter {
  return and(
    eq(proposals.householdId, viewer.householdId),
    eq(proposals.status, 'approved'),
    inArray(proposals.kind, ['moveEvent', 'cancelEvent']),
  );
}

/** The family's cards and, once unlocked, the caller's private ones and those of documents. */
export function visibleProposals(caller: Caller): Filter {
  if (!caller.isUnlocked) return visibleFamilyProposals(caller);
  const documentCards = and(
    eq(proposals.householdId, caller.householdId),
    eq(proposals.kind, 'addDocument'),
  );
  return or(
    visibleFamilyProposals(caller),
    eq(proposals.privateLoginId, caller.loginId),
    can(caller, 'manageDocuments') ? documentCards : NO_ROWS,
  );
}

/** For a card that the caller can see. A private card is its owner's to decide. */
export function requireMayDecide(caller: Caller, proposal: ProposalRow): void {
  if (proposal.privateLoginId !== caller.loginId) requireAction(caller, 'decideProposals');
}

export function visibleFamilyMessages(viewer: Viewer): Filter {
  if (!can(viewer, 'useFamilyChat')) return NO_ROWS;
  return and(eq(chatMessages.householdId, viewer.householdId), isNull(chatMessages.privateLoginId));
}

/** A private chat belongs to the login, so a parent who uses a child's code finds it empty. */
export function visiblePrivateMessages(viewer: Viewer, loginId: string): Filter {
  return and(
    eq(chatMessages.householdId, viewer.householdId),
    eq(chatMessages.privateLoginId, loginId),
  );
}

/** An answer given under an earlier role may hold what the present one does not read. */
export function mayReadAnswer(viewer: Viewer, { citations }: Answer): boolean {
  return citations.every(({ kind }) => can(viewer, NEEDED_FOR_CITED[kind] ?? 'readSchedule'));
}

/** Shared reminders come out of the family chat, so they are for those who are in it. */
export function visibleSharedReminders(viewer: Viewer): Filter {
  if (!can(viewer, 'useFamilyChat')) return NO_ROWS;
  return and(eq(reminders.householdId, viewer.householdId), isNull(reminders.privateOwnerId));
}

export function visiblePrivateReminders(viewer: Viewer, ownerId: string): Filter {
  const ofOwner = and(
    eq(reminders.householdId, viewer.householdId),
    eq(reminders.privateOwnerId, ownerId),
  );
  if (ownerId === viewer.id) return ofOwner;
  if (!can(viewer, 'readChildReminders')) return NO_ROWS;
  const isChild = and(eq(members.id, ownerId), eq(members.role, 'child'));
  return and(ofOwner, sql`exists (select from ${members} where ${isChild})`);
}

/** Everyone in the family chat may read what it remembers. */
export function visibleNotes(viewer: Viewer): Filter {
  if (!can(viewer, 'useFamilyChat')) return NO_ROWS;
  return and(
    eq(notes.householdId, viewer.householdId),
    can(viewer, 'readChildNotes') ? undefined : eq(notes.remembered, true),
  );
}

export function visibleDocuments(viewer: Viewer): Filter {
  if (!can(viewer, 'readDocuments')) return NO_ROWS;
  return and(
    eq(documents.householdId, viewer.householdId),
    can(viewer, 'manageDocuments') ? undefined : eq(documents.memberId, viewer.id),
  );
}

export function visibleTrips(viewer: Viewer): Filter {
  return can(viewer, 'manageTrips') ? eq(trips.householdId, viewer.householdId) : NO_ROWS;
}

export function visibleChecklistItems(viewer: Viewer): Filter {
  return can(viewer, 'manageTrips') ? eq(checklistItems.householdId, viewer.householdId) : NO_ROWS;
}

export const WHOLE_HOUSEHOLD: Audience = [{ action: 'readSchedule' }];

export function inboxItemAudience(submittedBy: string | null): Audience {
  const parents: Audience = [{ action: 'readWholeInbox' }];
  return submittedBy ? [...parents, { memberId: submittedBy }] : parents;
}

export function messageAudience(privateLoginId: string | null): Audience {
  return privateLoginId ? [{ loginId: privateLoginId }] : [{ action: 'useFamilyChat' }];
}

export function proposalAudience({ privateLoginId, authorId, kind }: ProposalRow): Audience {
  if (privateLoginId) return [{ loginId: privateLoginId }];
  const parents: Audience = [{ action: 'decideProposals' }];
  if (!authorId || kind === 'addDocument' || kind === 'addTrip') return parents;
  return [...parents, { memberId: authorId, action: 'readSourcePhrases' }];
}

export function documentAudience(ownerId: string): Audience {
  return [{ action: 'manageDocuments' }, { memberId: ownerId, action: 'readDocuments' }];
}

export function reminderAudience(privateOwnerId: string | null): Audience {
  return privateOwnerId ? [{ memberId: privateOwnerId }] : [{ action: 'useFamilyChat' }];
}
