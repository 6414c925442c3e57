import { weekdayOf } from '@pencilled/core/days';
import { findDates } from '@pencilled/server/reading/dates/find-dates';
import {
  findingWith,
  type LetterAnswer,
  type LetterInput,
  type LetterModel,
} from '@pencilled/server/reading/letter-model';

export function readOffline(input: LetterInput): LetterAnswer {
  const findings = input.text.split(/(?<=[.!?])\s+|\n/).flatMap((quote) =>
    findDates(quote, input).map(({ start, end, ...when }) =>
      findingWith({
        ...when,
        quote,
        title:
          quote
            .slice(0, start)
            .replace(/\s+(on|every)?\s*$/, '')
            .slice(0, 60) || 'Event',
        place: /^, (.{1,60})$/.exec(quote.slice(end))?.[1] ?? null,
        repeat: quote.includes('every')
          ? { every: 'week', weekdays: [weekdayOf(when.date)], until: null }
          : null,
      }),
    ),
  );
  return { title: findings[0]?.title ?? '', kind: 'letter', findings };
}

export function createOfflineLetterModel(): LetterModel {
  return { findInLetter: async (input) => readOffline(input) };
}
