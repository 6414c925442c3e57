import { searchEvents } from '@pencilled/core/event-search';
import { eventSchema } from '@pencilled/core/events';
import { type Occurrence, startDaysIn } from '@pencilled/core/occurrences';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { api } from '@/services/api';

import { useToday } from './use-days';
import { useWithQueued } from './use-outbox';
import { useSnapshot } from './use-snapshot';

interface Search {
  readonly found: Occurrence[];
  /** How far the server's search of the other months has got. */
  readonly status: 'searching' | 'done' | 'failed';
}

const TYPING_PAUSE_MS = 250;

/** The snapshot answers at once. The server adds what lies outside it, once the typing pauses. */
export function useEventSearch(typed: string): Search {
  const today = useToday();
  const cached = useSnapshot(({ events }) => events);
  const cachedDays = useSnapshot(({ window }) => window);
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const { data, isError, isFetching } = useQuery({
    queryKey: ['events', 'search', text],
    queryFn: () => api.post('/events/search', eventSchema.array(), { text }),
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });

  const fetched = useWithQueued(data) ?? [];
  const others = fetched.filter(
    (event) =>
      startDaysIn(event, cachedDays).length === 0 && !cached.some(({ id }) => id === event.id),
  );
  const found = searchEvents([...cached, ...others], typed, today);
  if (isError) return { found, status: 'failed' };
  return { found, status: isFetching || text !== typed.trim() ? 'searching' : 'done' };
}
