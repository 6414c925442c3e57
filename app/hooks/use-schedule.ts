import { hasClash } from '@pencilled/core/clashes';
import type { EventFields } from '@pencilled/core/events';
import type { DayRange } from '@pencilled/core/fields';
import { mayTouch, type Occurrence, occurrencesIn } from '@pencilled/core/occurrences';

import { useEvents } from './use-events';

export interface Schedule {
  readonly occurrences: readonly Occurrence[];
  /** A clash counts even when the filter hides the other event. */
  readonly clashes: (occurrence: Occurrence) => boolean;
  readonly query: ReturnType<typeof useEvents>;
}

/** The occurrences of some days that pass a filter. There are none until `query` has its events. */
export function useSchedule(
  { from, to }: DayRange,
  passes: (event: EventFields) => boolean,
): Schedule {
  const query = useEvents({ from, to }, (event) => mayTouch(event, { from, to }));
  const all = occurrencesIn(query.events ?? [], { from, to });
  return {
    occurrences: all.filter(({ event }) => passes(event)),
    clashes: (occurrence) => hasClash(occurrence, all),
    query,
  };
}
