import { z } from 'zod';

/** What a member may be allowed to do. The server decides who may; the app only asks. */
export const actionSchema = z.enum([
  'useOwnAccount',
  'usePrivateSpace',
  'readSchedule',
  'editSchedule',
  'proposeEvents',
  'decideProposals',
  'readSourcePhrases',
  'useFamilyChat',
  'sendToInbox',
  'readWholeInbox',
  'editContacts',
  'readChildNotes',
  'editChildNotes',
  'proposeChildNotes',
  'readChildReminders',
  'shareRemindersWithParents',
  'takeChildren',
  'readDocuments',
  'manageDocuments',
  'manageTrips',
  'manageFamily',
  'manageSubscription',
  'exportCalendar',
  'leaveHousehold',
  'ownHousehold',
]);

export type Action = z.infer<typeof actionSchema>;
