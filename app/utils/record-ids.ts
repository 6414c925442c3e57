import type { Day } from '@pencilled/core/days';
import { daySchema } from '@pencilled/core/fields';
import { type Occurrence, touchesDay } from '@pencilled/core/occurrences';

export interface SelectedEvent {
  readonly id: string;
  /** Any day of the occurrence. */
  readonly day: Day;
}

/** What selects an occurrence in Today, Week or Assistant. */
export function eventRecordId(id: string, day: Day): string {
  return `event:${id}:${day}`;
}

export function selectedEventOf(selectedId: string | null): SelectedEvent | undefined {
  const [kind, id, written] = selectedId?.split(':') ?? [];
  if (kind !== 'event' || !id) return undefined;
  const day = daySchema.safeParse(written).data;
  return day ? { id, day } : undefined;
}

export function isSelectedOccurrence(occurrence: Occurrence, selectedId: string | null): boolean {
  const selected = selectedEventOf(selectedId);
  return selected?.id === occurrence.event.id && touchesDay(occurrence, selected.day);
}
