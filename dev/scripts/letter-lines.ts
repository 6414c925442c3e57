import { newEvent } from '@pencilled/core/event-edits';
import { type EventFields, eventWith } from '@pencilled/core/events';
import { daySchema, languageSchema, timeSchema, timeZoneSchema } from '@pencilled/core/fields';
import { MAX_LETTER_CHARACTERS } from '@pencilled/core/limits';
import type { Card } from '@pencilled/core/proposals';
import { repeatOf } from '@pencilled/core/series';
import { CALL_DEADLINE_MS } from '@pencilled/server/model/gateway';
import { findDates } from '@pencilled/server/reading/dates/find-dates';
import { type Letter, toLetterInput } from '@pencilled/server/reading/letter';
import type { LetterModel } from '@pencilled/server/reading/letter-model';
import { readLetter } from '@pencilled/server/reading/read-letter';
import { z } from 'zod';

const childSchema = z.object({
  name: z.string(),
  otherNames: z.array(z.string()).default([]),
  schoolClass: z.string().nullish(),
});

const knownEventSchema = z.object({
  id: z.string(),
  title: z.string(),
  date: daySchema,
  startTime: timeSchema.nullable().default(null),
});

const lineSchema = z.object({
  id: z.string(),
  text: z.string().max(MAX_LETTER_CHARACTERS),
  language: languageSchema,
  receivedAt: z.iso.datetime({ local: true }),
  timeZone: timeZoneSchema,
  children: z.array(childSchema).default([]),
  calendar: z.array(knownEventSchema).default([]),
});

type Outcome =
  | { readonly kind: 'read'; readonly result: object }
  | { readonly kind: 'failed'; readonly problem: string };

function toLetter(line: z.infer<typeof lineSchema>): Letter {
  return {
    text: line.text.normalize(),
    today: line.receivedAt.slice(0, 10),
    timeZone: line.timeZone,
    language: line.language,
    members: line.children.map(({ name, otherNames, schoolClass }) => ({
      id: name,
      role: 'child',
      displayName: name,
      otherNames,
      classes: schoolClass ? [schoolClass] : [],
    })),
    events: line.calendar.map(({ id, ...known }) =>
      newEvent(eventWith(known), { id, sourcePhrase: '', sourceItemId: null }),
    ),
  };
}

function describeEvent(event: EventFields, { sourcePhrase, remarks }: Card): object {
  const repeat = event.rrule ? repeatOf(event.rrule) : null;
  const isEndGuessed = remarks.flags.some((flag) => flag.kind === 'guessedSeriesEnd');
  return {
    title: event.title,
    date: event.date,
    endDate: event.endDate,
    startTime: event.startTime,
    endTime: event.endTime,
    place: event.place || null,
    children: remarks.reasons.map((reason) => reason.childId),
    weekly: repeat && { days: repeat.weekdays, until: isEndGuessed ? null : repeat.until },
    quote: sourcePhrase,
    concerns: remarks.concerns,
    flags: remarks.flags.map((flag) => flag.kind),
  };
}

/** Only cards for the calendar are printed, so a booking's trip is left out. */
function describeCard(card: Card): object | [] {
  const { change } = card;
  switch (change.kind) {
    case 'addEvent':
      return { action: 'add', eventId: null, ...describeEvent(change.event, card) };
    case 'moveEvent':
      return { action: 'move', eventId: change.eventId, ...describeEvent(change.event, card) };
    case 'cancelEvent':
      return { action: 'cancel', eventId: change.eventId, ...describeEvent(change.before, card) };
    default:
      return [];
  }
}

function problemOf(error: unknown): string {
  if (error instanceof SyntaxError) return 'it is not JSON';
  if (!(error instanceof z.ZodError)) return `it could not be read (${String(error)})`;
  return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; ');
}

/** Runs one line of a letters file through the server's own reading steps. */
export async function readLetterLine(json: string, model: LetterModel): Promise<Outcome> {
  try {
    const line = lineSchema.parse(JSON.parse(json));
    const letter = toLetter(line);
    const { title, cards } = await readLetter(letter, (input) =>
      model.findInLetter(input, AbortSignal.timeout(CALL_DEADLINE_MS)),
    );
    const dates = findDates(letter.text, toLetterInput(letter)).map(({ date, startTime }) => ({
      date,
      time: startTime,
    }));
    return {
      kind: 'read',
      result: { id: line.id, title, cards: cards.flatMap(describeCard), dates },
    };
  } catch (error) {
    return { kind: 'failed', problem: problemOf(error) };
  }
}
