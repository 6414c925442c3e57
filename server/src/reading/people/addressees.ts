import { isChild } from '@pencilled/core/members';

import type { Evidence } from '../checks/evidence';
import type { Scan } from '../dates/find-dates';
import type { Letter } from '../letter';
import { anyOf, fold, pattern } from '../text/patterns';
import type { Sentence } from '../text/sentences';
import { spansIn, textOf } from '../text/spans';
import { type Audience, audienceReaderFor, EVERYONE } from './audience';

/** How many sentences above a date a heading is looked for, and below the top a greeting. */
const REACH = 40;
const LINES_OF_A_HEAD = 8;
const LONGEST_HEADING = 80;

const WHOLE_SCHOOL = anyOf`
  whole[ -]school, all (?:pupils|students|classes|year groups|families), school (?:is |will be )?closed,
  inset, half[ -]term(?=:| is), вс(?:я|ей|ю) школ…, все(?:х|м)? класс…, общешкольн…`;
const GREETING = pattern`^\W*${anyOf`
  dear, hi, hello, to, for, subject, re, passengers?, travell?ers?, guests?, patient, child, student, pupil,
  уважаем…, дорог…, родител…, вниманию, здравствуйте, добр… (?:день|вечер|утро), тема, пассажир…, гости, пациент`}`;

/**
 * Works out whom each finding of a letter is for: by its own words, else the model's if the letter
 * has them, else the words before it, a heading, a greeting or the letter's only subject.
 */
export function addresseeFinderFor(letter: Letter, scan: Scan): (evidence: Evidence) => Audience {
  const read = audienceReaderFor(letter.members.filter(isChild));
  const dated = new Set(scan.dates.map((found) => found.sentence));
  const events = new Set(scan.dates.flatMap((it) => (it.role === 'event' ? it.sentence : [])));
  const audiences = new Map<Sentence, Audience | undefined>();

  function firstIn(sentences: readonly Sentence[]): Audience | undefined {
    for (const sentence of sentences) {
      if (!audiences.has(sentence)) audiences.set(sentence, read(textOf(scan.text, sentence)));
      const audience = audiences.get(sentence);
      if (audience) return audience;
    }
    return undefined;
  }

  function isHeading(sentence: Sentence): boolean {
    if (sentence.text.endsWith(':')) return true;
    const isShort = sentence.text.length <= LONGEST_HEADING;
    return isShort && !/[.!?]$/.test(sentence.text) && !dated.has(sentence) && !scan.isChat;
  }

  /** The nearest heading, and any that stand with it, before the dates of an earlier section. */
  function headingsIn(above: readonly Sentence[]): Sentence[] {
    const startsSection = (sentence: Sentence): boolean =>
      isHeading(sentence) &&
      (scan.sentences[sentence.index - 1]?.paragraph !== sentence.paragraph ||
        sentence.text.endsWith(':') ||
        firstIn([sentence]) !== undefined);
    const nearest = above.findIndex(startsSection);
    if (nearest === -1) return [];
    const end = above.findIndex((sentence, index) => index > nearest && dated.has(sentence));
    return above.slice(nearest, end === -1 ? undefined : end).filter(isHeading);
  }

  function inherited(sentence: Sentence): Audience | undefined {
    const { index, line } = sentence;
    const above = scan.sentences.slice(Math.max(0, index - REACH), index).toReversed();
    const below = scan.sentences.slice(index + 1, index + REACH);
    const head = scan.sentences.slice(0, Math.min(index, LINES_OF_A_HEAD));
    return (
      firstIn(above.filter((each) => each.line === line)) ??
      firstIn(
        below.filter((each) => each.line === line && each.index === index + 1 && !dated.has(each)),
      ) ??
      firstIn(headingsIn(above)) ??
      firstIn(
        head.filter((each) => GREETING.test(each.text) || (each.index === 0 && isHeading(each))),
      ) ??
      firstIn(below.filter((each) => GREETING.test(each.text) && isHeading(each))) ??
      (events.size <= 1 ? firstIn([...above, ...below]) : undefined)
    );
  }

  return ({ finding, quote, found }) => {
    const own = found?.clause ?? quote;
    const [sentence] = spansIn(scan.sentences, own);
    const claimed = finding.who.filter((words) => scan.folded.includes(fold(words).trim()));
    const stated = read(textOf(scan.text, own)) ?? read(claimed.join('; '));
    if (stated || !sentence) return stated ?? EVERYONE;
    if (finding.isForEveryone || WHOLE_SCHOOL.test(sentence.text)) return EVERYONE;
    return (
      read(scan.text.slice(sentence.start, own.start)) ??
      firstIn(found?.replaces ? [found.replaces.sentence] : []) ??
      read(textOf(scan.text, quote)) ??
      inherited(sentence) ??
      EVERYONE
    );
  };
}
