import { type EventFields, eventFieldsSchema, hasAudience } from './events';
import { extraDaysOf, nextStartDay } from './occurrences';
import { isOurRrule, repeatOf } from './series';

/** Each thing that can be wrong with an event, and the field that it belongs to. */
const PROBLEM_FIELDS = {
  needsAudience: 'childIds',
  lastDayTooEarly: 'endDate',
  lastsTooLong: 'endDate',
  endWithoutStart: 'startTime',
  endTooEarly: 'endTime',
  unknownRepeat: 'rrule',
  needsWeekday: 'rrule',
  outlastsRepeat: 'rrule',
  neverHappens: 'rrule',
} as const;
export type EventProblem = keyof typeof PROBLEM_FIELDS;

const DAYS_IN = { week: 7, otherWeek: 14, year: 366 };

function daysProblem(event: EventFields): EventProblem | undefined {
  if (extraDaysOf(event) < 0) return 'lastDayTooEarly';
  return extraDaysOf(event) > DAYS_IN.year ? 'lastsTooLong' : undefined;
}

function timesProblem(event: EventFields): EventProblem | undefined {
  if (!event.endTime) return undefined;
  if (!event.startTime) return 'endWithoutStart';
  return extraDaysOf(event) === 0 && event.endTime <= event.startTime ? 'endTooEarly' : undefined;
}

function repeatProblem(event: EventFields): EventProblem | undefined {
  if (event.rrule === null) return undefined;
  if (!isOurRrule(event.rrule)) return 'unknownRepeat';
  const { every, weekdays } = repeatOf(event.rrule);
  if (every !== 'year' && weekdays.length === 0) return 'needsWeekday';
  if (extraDaysOf(event) > DAYS_IN[every]) return 'outlastsRepeat';
  return nextStartDay(event, event.date) ? undefined : 'neverHappens';
}

/** What keeps an event out of the calendar. A card may wait with any of these. */
export function problemsOf(event: EventFields): EventProblem[] {
  const audienceProblem = hasAudience(event) ? undefined : ('needsAudience' as const);
  return [audienceProblem, daysProblem(event), timesProblem(event), repeatProblem(event)].filter(
    (problem) => problem !== undefined,
  );
}

/** The same rules as a form's schema, which reports each problem beside its field. */
export function validEventSchema(
  describe: (problem: EventProblem) => string,
): typeof eventFieldsSchema {
  return eventFieldsSchema.superRefine((event, check) => {
    for (const problem of problemsOf(event)) {
      check.addIssue({
        code: 'custom',
        path: [PROBLEM_FIELDS[problem]],
        message: describe(problem),
      });
    }
  });
}
