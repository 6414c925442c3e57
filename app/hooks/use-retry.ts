import type { Contact } from '@pencilled/core/contacts';
import { type CalendarEvent, eventSchema } from '@pencilled/core/events';
import type { Reminder } from '@pencilled/core/reminders';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api } from '@/services/api';
import type { OutboxEntry } from '@/services/outbox-entries';
import { alteredEventIdOf } from '@/services/outbox-rules';
import { findRecord } from '@/services/queued-view';
import { madeAgainst, madeAgainstRecord, presentTargetOf } from '@/services/remade-writes';
import { isRecordWrite, type Write } from '@/services/writes';
import { findTwin } from '@/utils/twin-event';

import { useSnapshot } from './use-snapshot';

interface Retry {
  /** What to send. */
  readonly write: Write;
  readonly label: string;
  /** The saved record that sending would write over, or double. */
  readonly rival?: CalendarEvent | Reminder | Contact;
}

function useAlteredEvent(write: Write): CalendarEvent | undefined {
  const eventId = alteredEventIdOf(write);
  const cached = useSnapshot(
    ({ events }) => presentTargetOf(write, events) ?? events.find(({ id }) => id === eventId),
  );
  const { data: fetched } = useQuery({
    queryKey: ['events', eventId],
    queryFn: () => api.get(`/events/${eventId}`, eventSchema),
    enabled: eventId !== undefined && !cached,
  });
  return cached ?? fetched;
}

export function useRetry({ write, reason }: OutboxEntry): Retry {
  const { t } = useTranslation();
  const events = useSnapshot((snapshot) => snapshot.events);
  const altered = useAlteredEvent(write);
  const record = useSnapshot((snapshot) => findRecord(snapshot, write.id));

  if (write.kind === 'approve' && reason?.code === 'alreadyAdded') {
    const { body } = write;
    return {
      write: { ...write, body: { ...body, addAnyway: true } },
      label: t('cards.addAnyway'),
      rival: body.kind === 'addEvent' ? findTwin(events, body.event) : undefined,
    };
  }
  const remade = isRecordWrite(write)
    ? madeAgainstRecord(record, write)
    : altered && madeAgainst(altered, write);
  if (!remade) return { write, label: t('common.retry') };
  return { write: remade, label: t('sync.setAside.useMine'), rival: altered ?? record };
}
