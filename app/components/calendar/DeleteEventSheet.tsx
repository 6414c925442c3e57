import { type Scope, scopesFor } from '@pencilled/core/event-edits';
import { fieldsOf } from '@pencilled/core/events';
import type { Occurrence } from '@pencilled/core/occurrences';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '@/components/ui/Choices';
import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { useFormatDay } from '@/hooks/use-days';
import { useNewId } from '@/hooks/use-new-id';
import { queueWrite } from '@/stores/outbox-store';

interface Props {
  readonly occurrence: Occurrence;
  readonly onDeleted: () => void;
  readonly onClose: () => void;
}

export function DeleteEventSheet({ occurrence, onDeleted, onClose }: Props): ReactNode {
  const { event, date } = occurrence;
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const writeId = useNewId();
  const [scope, setScope] = useState<Scope>(event.rrule ? 'one' : 'all');

  async function remove(): Promise<void> {
    const body = { writeId, before: fieldsOf(event), scope, occurrenceDate: date };
    await queueWrite({ kind: 'deleteEvent', id: event.id, body });
    onDeleted();
  }

  return (
    <ConfirmWorkSheet
      title={t('calendar.delete.title', { title: event.title })}
      text={t(`calendar.delete.${event.rrule ? scope : 'single'}`, {
        day: formatDay(date, 'dayAndMonth'),
      })}
      confirm={{ label: t('common.delete') }}
      work={remove}
      onClose={onClose}
    >
      {event.rrule && (
        <Choices
          role="radio"
          choices={scopesFor(occurrence).map((value) => ({
            value,
            label: t(`calendar.scopes.${value}`),
          }))}
          chosen={[scope]}
          onPress={setScope}
        />
      )}
    </ConfirmWorkSheet>
  );
}
