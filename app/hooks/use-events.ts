import { type CalendarEvent, eventSchema } from '@pencilled/core/events';
import type { DayRange } from '@pencilled/core/fields';
import { useQuery } from '@tanstack/react-query';

import { api } from '@/services/api';

import { useWithQueued } from './use-outbox';
import { useSnapshot } from './use-snapshot';

interface Events {
  /** Missing while they load, or when they cannot. */
  readonly events: readonly CalendarEvent[] | undefined;
  readonly error: unknown;
  readonly refetch: () => unknown;
}

/** At least the events of a range: the snapshot's where it covers the range, else the server's. */
export function useEvents({ from, to }: DayRange): Events {
  const cached = useSnapshot(({ events }) => events);
  const isCached = useSnapshot(({ window }) => window.from <= from && to <= window.to);
  const { data, error, refetch } = useQuery({
    queryKey: ['events', from, to],
    queryFn: () => api.get('/events', eventSchema.array(), { from, to }),
    enabled: !isCached,
  });
  const fetched = useWithQueued(data);
  return { events: isCached ? cached : fetched, error, refetch };
}
