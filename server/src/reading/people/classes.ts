import { MONTH } from '../dates/calendar-words';
import { anyOf, fold, matchesOf, pattern } from '../text/patterns';
import { spanOf, surroundingsOf } from '../text/spans';

/** Some school years, or one form of a year: 5Б is `{ years: [5], form: 'б' }`. */
interface SchoolClass {
  readonly years: readonly number[];
  readonly form?: string;
}

const LAST_YEAR = 13;

/** The class, and not the desk that forms are handed in at. */
const RECEPTION = pattern`
  \<(?<!(?:at|into|from|via|main|school) (?:the )?)
  reception\>(?! desk| area)(?<!to reception(?! [a-z]))`;

const STAGES: readonly (readonly [words: RegExp, years: string])[] = [
  [RECEPTION, '0'],
  [anyOf`eyfs, kindergart…, kinders`, '0'],
  [anyOf`ks ?1, key stage (?:1|one)`, '1-2'],
  [anyOf`ks ?2, key stage (?:2|two)`, '3-6'],
  [anyOf`ks ?3, key stage (?:3|three)`, '7-9'],
  [anyOf`начальн… (?:класс|школ)…(?! №)`, '1-4'],
  [anyOf`старшеклассник…, старш… класс…`, '9-11'],
];

const ORDINALS = [
  anyOf`first, one, перв…`,
  anyOf`second, two, втор(?!ник)…`,
  anyOf`third, three, трет…`,
  anyOf`fourth, four, четвер[то]…`,
  anyOf`fifth, five, пят(?!ниц)…`,
  anyOf`sixth, six, шест…`,
  anyOf`seventh, seven, се(?:дьм|ми)…`,
  anyOf`eighth, eight, восьм…`,
  anyOf`ninth, nine, девят…`,
  anyOf`tenth, ten, десят…`,
  anyOf`eleventh, eleven, одиннадцат…`,
];
const ORDINAL = pattern`${ORDINALS.map((word) => word.source).join('|')}`;

const LINK = /, | ?- ?| to | through | and | & | и | по |\//;
const NOT_A_DAY = pattern`(?![:.]\d|/\d\d|(?:-\d+| and \d+)? ${MONTH}(?! [a-z])| ?[ap]m)`;
const YEAR = pattern`(?:1[0-3]|[1-9]|k|${ORDINAL})\>`;
const NTH = pattern`\<(?:(?:1[0-3]|[1-9])(?:st|nd|rd|th|-?(?:[ыи]?[хемй]|и|го|ого))?\>|${ORDINAL})`;

/** "Years 3, 4 and 5", "grades K–2". */
const SEVERAL_YEARS = pattern`\<(?:years|yrs|grades) ${YEAR}(?:${LINK}${YEAR}${NOT_A_DAY}){0,12}`;
/** "Year 3", "Y5/6". A comma or a spaced dash after it starts the next cell. */
const ONE_YEAR = pattern`
  \<(?<!(?:this|next|last|new|school) )(?:(?:year|yr|grade) ?|y(?=\d))${YEAR}
  (?:(?:-|/| and | & | to (?:year )?)${YEAR}${NOT_A_DAY}){0,12}`;
/** "4th and 5th grade", «1–4 классы», «пятых классов». */
const NUMBER_FIRST = pattern`
  (?<!\d[:./])(?:${NTH}(?:-|(?<!\d), |, (?=\d\d? и)| and | & | и | по |/)){0,12}
  ${NTH}[ -]${anyOf`grade, grades, graders?, класс(?!н)…, кл`}`;
/** «Пятиклассники». */
const PUPILS_OF_YEAR = pattern`\<[а-я]{4,11}(?<!одно|старше)класс?(?:ник|ниц|шк)…`;
const YEARS = pattern`${SEVERAL_YEARS}|${ONE_YEAR}|${NUMBER_FIRST}|${PUPILS_OF_YEAR}`;
const YEAR_OR_DASH = pattern`\d+|\<k\>|${ORDINAL}|-(?= ?\d)| to | through | по `;

/** «5Б», «5 "Б"», «5 Б класс», "Class 5B". */
const FORM = pattern`
  \<(?<![\d][:./])(?<year>1[01]|[1-9])
  (?:-?(?=[абвгд])| ?["«“](?=[a-zа-я]["»”])| ?(?=[aабгд] кл)|(?<=(?:class|form|year) \d\d?))
  (?<form>[a-zа-я])\>`;
const ADDRESS_BEFORE = pattern`${anyOf`
  д, дом, каб, кабинет…, корпус…, мест[оа], вагон, ряд, выход, ул\.? \S+`}[.,]? (?:\S+, )*$`;

function yearsIn(text: string): number[] {
  const years: number[] = [];
  let isRange = false;
  for (const [word] of matchesOf(YEAR_OR_DASH, text)) {
    if (/^[- ]/.test(word)) {
      isRange = true;
      continue;
    }
    const year = Number(word) || ORDINALS.findIndex((ordinal) => ordinal.test(word)) + 1;
    const from = isRange ? (years.at(-1) ?? year) + 1 : year;
    for (let each = from; each <= Math.min(year, LAST_YEAR); each += 1) years.push(each);
    isRange = false;
  }
  return years;
}

/** The school years and forms that folded text speaks of. */
export function findClasses(folded: string): SchoolClass[] {
  const forms = matchesOf(FORM, folded)
    .filter((match) => !ADDRESS_BEFORE.test(surroundingsOf(folded, spanOf(match)).before))
    // A Latin A is often typed for the Cyrillic one.
    .map(({ groups }) => ({
      years: [Number(groups?.year)],
      form: groups?.form?.replace('a', 'а'),
    }));
  const years = matchesOf(YEARS, folded).map(([text]) => text);
  const stages = STAGES.flatMap(([words, range]) => (words.test(folded) ? range : []));
  return [...forms, ...[...years, ...stages].map((text) => ({ years: yearsIn(text) }))];
}

/** A parent may type a class as "Year 3", «5Б», «5 б», "3B" or just "3". */
export function readClassName(name: string): SchoolClass | undefined {
  const folded = fold(name).replace(/(?<=\d)[ -](?=\p{L}$)/u, '');
  return (
    findClasses(folded)[0] ?? findClasses(`year ${folded.replace(/(?<=\d)\p{L}{2,}$/u, '')}`)[0]
  );
}

/** "Years 3–6" holds Year 3, and «5 классы» holds 5Б, but 5А does not. */
export function holdsClass(written: SchoolClass, own: SchoolClass): boolean {
  if (written.form && own.form && written.form !== own.form) return false;
  return own.years.some((year) => written.years.includes(year));
}
