import { type CalendarEvent, eventSchema } from '@pencilled/core/events';
import { useQuery } from '@tanstack/react-query';

import { api } from '@/services/api';
import { alteredEventIdOf, madeAgainst } from '@/services/outbox-rules';
import type { Write } from '@/services/writes';

import { useSnapshot } from './use-snapshot';

interface Retry {
  /** What to send. */
  readonly write: Write;
  /** The event as someone else has left it, when sending would write over that. */
  readonly replaces?: CalendarEvent;
}

export function useRetry(setAside: Write): Retry {
  const eventId = alteredEventIdOf(setAside);
  const cached = useSnapshot(({ events }) => events.find(({ id }) => id === eventId));
  const { data: fetched } = useQuery({
    queryKey: ['events', eventId],
    queryFn: () => api.get(`/events/${eventId}`, eventSchema),
    enabled: eventId !== undefined && !cached,
  });

  const event = cached ?? fetched;
  const write = event && madeAgainst(event, setAside);
  return write ? { write, replaces: event } : { write: setAside };
}
