import { WEEKDAYS } from '@pencilled/core/days';

import { anyOf, pattern } from '../text/patterns';
import { MONTH, WEEKDAY, weekdayNamed } from './calendar-words';
import type { DayParts, Parser, Phrase } from './parsers';
import { CANCELLED, MOVED } from './wording';

const EVERY_OTHER = anyOf`every (?:other|second), alternate, кажд… втор(?:ой|ую|ое)`;
const EVERY = anyOf`every, each, кажд…`;
const NEXT = anyOf`next, следующ…`;
const LAST = anyOf`last, прошл…, прошедш…, минувш…`;
const THIS = anyOf`this, эт(?:от|у|о|ой|ого), ближайш…`;
const PLURAL_AFTER = /^ (?:mornings|lunchtimes|afternoons|evenings|nights)/;
const PLURAL = /(?:days|[ая]м)$/;

/** These are also everyday words, so they are weekdays only beside a date or another weekday. */
const EVERYDAY_WORD = /^(?:sat|sun|wed|mon)$/;
const PART_OF_DAY = anyOf`morning, afternoon, evening, night`;
const DATE_AFTER = pattern`
  ^\W{0,3}(?:(?:at|and|to) )?(?:\d|${MONTH}|${WEEKDAY}|${PART_OF_DAY})|^\?`;
const DATE_BEFORE = pattern`(?:${WEEKDAY}(?:\W{1,3}| and | to )|\(|\<(?:on|by) )$`;

const ADJECTIVE_STEMS = 'понедельничн вторничн средов четвергов пятничн субботн воскресн'.split(
  ' ',
);
const SINGULAR_ENDING = /[ыиое]й|ая|яя|[ое]е|ую|юю|[ое]го/;
/** «Субботняя игра 23 января» need not be this Saturday's. */
const OWN_DATE = pattern`(?: (?!на )[а-я]+){1,3},? \(?\d\d?(?: ${MONTH}|\.[01]\d(?<!00))`;

function everyOf({ parts: { lead = '', name = '' }, before, after }: Phrase): DayParts['every'] {
  if (EVERY_OTHER.test(lead)) return 'otherWeek';
  const isShortPlural = name.length === 2 && /(?:^|\s)по $/.test(before);
  const isPlural = PLURAL.test(name) || isShortPlural || PLURAL_AFTER.test(after);
  return EVERY.test(lead) || isPlural ? 'week' : undefined;
}

/** Said on a Friday, "this Friday" and "Friday's trip" are today. */
function weekOf({ parts: { lead = '' }, after }: Phrase): DayParts['week'] {
  if (NEXT.test(lead)) return 'next';
  if (LAST.test(lead)) return 'last';
  return THIS.test(lead) || after.startsWith("'s") ? 'this' : undefined;
}

/** Friday, next Fri, Fridays, every other Friday, «в эту пятницу», «по пятницам». */
export const namedWeekday: Parser<DayParts> = {
  pattern: pattern`
    (?:(?<lead>${EVERY_OTHER}|${EVERY}|${NEXT}|${LAST}|${THIS}) )?(?<name>${WEEKDAY})`,
  read(phrase) {
    const { lead = '', name = '' } = phrase.parts;
    const isInDate = lead || DATE_AFTER.test(phrase.after) || DATE_BEFORE.test(phrase.before);
    if (EVERYDAY_WORD.test(name) && !isInDate) return undefined;
    return { weekday: weekdayNamed(name), week: weekOf(phrase), every: everyOf(phrase) };
  },
};

/** «Субботняя игра» is "Saturday's game". A plural names no one day, nor does a Sunday school. */
export const weekdayAdjective: Parser<DayParts> = {
  pattern: pattern`\<(?<stem>${ADJECTIVE_STEMS.join('|')})${SINGULAR_ENDING}\>(?! школ| групп|${OWN_DATE})`,
  read({ parts: { stem = '' }, before, after }) {
    // Anywhere but in a change of plan it describes more often than it dates: «субботний вечер».
    const sentence = `${before.split(/[.!?\n]/).at(-1)} ${after.split(/[.!?\n]/)[0]}`;
    if (!CANCELLED.test(sentence) && !MOVED.test(sentence)) return undefined;
    return { weekday: WEEKDAYS[ADJECTIVE_STEMS.indexOf(stem)], week: 'this' };
  },
};
