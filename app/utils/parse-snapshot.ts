import { type CalendarEvent, eventSchema } from '@pencilled/core/events';
import { type Snapshot, snapshotSchema } from '@pencilled/core/snapshot';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';

import { areAlike } from './alike';

const outlineSchema = snapshotSchema.extend({ events: z.array(z.unknown()) });
const idOnlySchema = z.object({ id: z.string() });

/** A write changes one event among thousands, so one that came before is not checked again. */
function parseEvents(sent: unknown[], known: CalendarEvent[]): CalendarEvent[] {
  const knownById = new Map(known.map((event) => [event.id, event]));
  const events = sent.map((each) => {
    const before = knownById.get(idOnlySchema.parse(each).id);
    return before && areAlike(before, each) ? before : eventSchema.parse(each);
  });
  const areSame =
    known.length === events.length && events.every((event, index) => event === known[index]);
  return areSame ? known : events;
}

/** Parts that did not change keep their identity, so what shows them is not drawn again. */
export function parseSnapshot(sent: unknown, known: Snapshot | undefined): Snapshot {
  const { events, ...rest } = outlineSchema.parse(sent);
  return { ...replaceEqualDeep(known, rest), events: parseEvents(events, known?.events ?? []) };
}
