import { applyEventEdit, type Scope, scopesFor } from '@pencilled/core/event-edits';
import { type EventFields, fieldsOf } from '@pencilled/core/events';
import { fieldsOfOccurrence, type Occurrence, occurrenceNear } from '@pencilled/core/occurrences';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { useNewId } from '@/hooks/use-new-id';
import { queueWrite } from '@/stores/outbox-store';
import { eventRecordId } from '@/utils/record-ids';

import { EventSheet } from './EventSheet';

interface Props {
  /** As it was when editing began, so that a change made meanwhile is a conflict. */
  readonly occurrence: Occurrence;
  /** Told where the occurrence is to be found after the edit. */
  readonly onMoved: (selectedId: string) => void;
  readonly onClose: () => void;
}

const SCOPE_ICONS = { one: 'calendar', following: 'calendar-arrow-right', all: 'repeat' } as const;

function fieldsInScope(occurrence: Occurrence, scope: Scope): EventFields {
  const { event } = occurrence;
  if (scope === 'all') return fieldsOf(event);
  if (scope === 'one') return fieldsOfOccurrence(occurrence);
  return {
    ...fieldsOfOccurrence(occurrence),
    rrule: event.rrule,
    skippedDates: event.skippedDates,
  };
}

/** For a series it first asks which dates to change. */
export function EditEventSheet({ occurrence, onMoved, onClose }: Props): ReactNode {
  const { event, date } = occurrence;
  const { t } = useTranslation();
  const writeId = useNewId();
  const [chosenScope, setChosenScope] = useState<Scope>();
  const scope = event.rrule ? chosenScope : 'all';

  if (!scope) {
    const items = scopesFor(occurrence).map((each) => ({
      icon: SCOPE_ICONS[each],
      title: t(`calendar.scopes.${each}`),
      onPress: () => setChosenScope(each),
    }));
    return <MenuSheet title={t('calendar.edit.which')} items={items} onClose={onClose} />;
  }

  const save = async (fields: EventFields): Promise<void> => {
    const edit = { writeId, before: fieldsOf(event), scope, occurrenceDate: date, fields };
    await queueWrite({ kind: 'editEvent', id: event.id, body: edit });
    const edited = applyEventEdit(event, edit).at(-1) ?? event;
    onMoved(eventRecordId(edited.id, occurrenceNear(edited, date).date));
  };

  return (
    <EventSheet
      title={t(event.rrule ? `calendar.scopes.${scope}` : 'calendar.edit.title')}
      initial={fieldsInScope(occurrence, scope)}
      eventId={event.id}
      mayRepeat={scope !== 'one'}
      onSave={save}
      onClose={onClose}
    />
  );
}
