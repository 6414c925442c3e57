import type { Change } from '@pencilled/core/proposals';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventSheet } from '@/components/calendar/EventSheet';
import { NoteSheet } from '@/components/family/NoteSheet';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { TripSheet } from '@/components/trips/TripSheet';
import { DocumentSheet } from '@/components/vault/DocumentSheet';
import { decideCard } from '@/stores/cards-store';
import { useLock } from '@/stores/lock-store';
import { approvalOf, type Review } from '@/utils/card-review';
import { needsUnlock } from '@/utils/cards';

import { CancelledDatesSheet } from './CancelledDatesSheet';
import { ParentsWillSee } from './ParentsWillSee';

interface Props {
  readonly id: string;
  readonly isPrivate: boolean;
  readonly review: Review;
  readonly onClose: () => void;
}

/** Opens a card in the form of the record that it would make. Saving approves it. */
export function CardEditor({ id, isPrivate, review, onClose }: Props): ReactNode {
  const { change } = review;
  const { t } = useTranslation();
  const isUnlocked = useLock((lock) => lock.isUnlocked);
  const isFocused = useIsFocused();
  const isHidden = needsUnlock({ isPrivate, change }) && !(isUnlocked && isFocused);
  const sheet = { title: t('cards.editor.title'), saveLabel: t('cards.editor.save'), onClose };

  function approve(edited: Change): Promise<void> {
    const body = approvalOf({ ...review, change: edited });
    return decideCard({ isPrivate, change }, { kind: 'approve', id, body });
  }

  switch (change.kind) {
    case 'addEvent':
      return (
        <EventSheet
          {...sheet}
          initial={change.event}
          onSave={(event) => approve({ ...change, event })}
        />
      );
    case 'moveEvent':
      return (
        <EventSheet
          {...sheet}
          initial={change.event}
          eventId={change.eventId}
          mayRepeat={false}
          onSave={(event) => approve({ ...change, event })}
        />
      );
    case 'cancelEvent':
      return (
        <CancelledDatesSheet
          {...sheet}
          initial={change.dates}
          onSave={(dates) => approve({ ...change, dates })}
        />
      );
    case 'addReminder':
      return (
        <ReminderSheet
          {...sheet}
          initial={change.reminder}
          isHidden={isHidden}
          onSave={(reminder) => approve({ ...change, reminder })}
        >
          {isPrivate && <ParentsWillSee />}
        </ReminderSheet>
      );
    case 'addNote':
      return (
        <NoteSheet
          {...sheet}
          initial={change.note}
          onSave={(note) => approve({ ...change, note })}
        />
      );
    case 'addDocument':
      return (
        <DocumentSheet
          {...sheet}
          initial={change.document}
          isHidden={isHidden}
          onSave={(document) => approve({ ...change, document })}
        />
      );
    case 'addTrip':
      return (
        <TripSheet
          {...sheet}
          initial={change.trip}
          onSave={(trip) => approve({ ...change, trip })}
        />
      );
  }
}
