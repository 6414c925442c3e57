import { type CalendarEvent, eventSchema } from '@pencilled/core/events';
import type { DayRange } from '@pencilled/core/fields';
import { useQuery } from '@tanstack/react-query';

import { api } from '@/services/api';

import { useWithQueued } from './use-outbox';
import { useDerived, useSnapshot } from './use-snapshot';

interface Events {
  /** Missing while they load, or when they cannot. */
  readonly events: readonly CalendarEvent[] | undefined;
  readonly error: unknown;
  readonly refetch: () => unknown;
}

/** The wanted events: from the whole snapshot if it covers the range, else from the range's own. */
export function useEvents(
  { from, to }: DayRange,
  isWanted: (event: CalendarEvent) => boolean,
): Events {
  const cached = useDerived(({ events }) => events.filter(isWanted));
  const isCached = useSnapshot(({ window }) => window.from <= from && to <= window.to);
  const { data, error, refetch } = useQuery({
    queryKey: ['events', from, to],
    queryFn: () => api.get('/events', eventSchema.array(), { from, to }),
    enabled: !isCached,
  });
  const fetched = useWithQueued(data)?.filter(isWanted);
  return { events: isCached ? cached : fetched, error, refetch };
}
