import type { Snapshot } from '@pencilled/core/snapshot';

import { subjectOf } from '@/utils/cards';

import type { Write } from './writes';

function titleOfRecord(snapshot: Snapshot, id: string): string | undefined {
  const isIt = (record: { id: string }): boolean => record.id === id;
  const change = snapshot.proposals.find(isIt)?.change;
  return (
    (change && subjectOf(change)) ??
    snapshot.reminders.find(isIt)?.text ??
    snapshot.contacts.find(isIt)?.name ??
    snapshot.events.find(isIt)?.title
  );
}

/** What the person would call the record that a write changes. */
export function titleOfWrite(write: Write, snapshot: Snapshot): string {
  switch (write.kind) {
    case 'addEvent':
      return write.body.title;
    case 'editEvent':
      return write.body.fields.title;
    case 'propose':
    case 'approve':
      return subjectOf(write.body);
    case 'saveReminder':
      return write.body.text;
    case 'saveContact':
      return write.body.name;
    default:
      return titleOfRecord(snapshot, write.id) ?? '';
  }
}
