import type { Change } from '@pencilled/core/proposals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventSheet } from '@/components/calendar/EventSheet';
import { NoteSheet } from '@/components/family/NoteSheet';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { TripSheet } from '@/components/trips/TripSheet';
import { DocumentSheet } from '@/components/vault/DocumentSheet';

import { CancelledDatesSheet } from './CancelledDatesSheet';
import { ParentsWillSee } from './ParentsWillSee';

interface Props {
  readonly change: Change;
  readonly isPrivate: boolean;
  readonly onSave: (change: Change) => Promise<unknown>;
  readonly onClose: () => void;
}

/** Opens a card in the form of the record that it would make. Saving approves it. */
export function CardEditor({ change, isPrivate, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = { title: t('cards.editor.title'), saveLabel: t('cards.editor.save'), onClose };

  switch (change.kind) {
    case 'addEvent':
      return (
        <EventSheet
          {...sheet}
          initial={change.event}
          onSave={(event) => onSave({ ...change, event })}
        />
      );
    case 'moveEvent':
      return (
        <EventSheet
          {...sheet}
          initial={change.event}
          eventId={change.eventId}
          mayRepeat={false}
          onSave={(event) => onSave({ ...change, event })}
        />
      );
    case 'cancelEvent':
      return (
        <CancelledDatesSheet
          {...sheet}
          initial={change.dates}
          onSave={(dates) => onSave({ ...change, dates })}
        />
      );
    case 'addReminder':
      return (
        <ReminderSheet
          {...sheet}
          initial={change.reminder}
          onSave={(reminder) => onSave({ ...change, reminder })}
        >
          {isPrivate && <ParentsWillSee />}
        </ReminderSheet>
      );
    case 'addNote':
      return (
        <NoteSheet
          {...sheet}
          initial={change.note}
          onSave={(note) => onSave({ ...change, note })}
        />
      );
    case 'addDocument':
      return (
        <DocumentSheet
          {...sheet}
          initial={change.document}
          onSave={(document) => onSave({ ...change, document })}
        />
      );
    case 'addTrip':
      return (
        <TripSheet
          {...sheet}
          initial={change.trip}
          onSave={(trip) => onSave({ ...change, trip })}
        />
      );
  }
}
