import { isDeepStrictEqual } from 'node:util';

import { isChild } from '@pencilled/core/members';

import type { Evidence } from '../checks/evidence';
import type { Scan } from '../dates/find-dates';
import { untilDated } from '../dates/found-date';
import type { Letter } from '../letter';
import { anyOf, fold, pattern } from '../text/patterns';
import { withoutReason } from '../text/reasons';
import type { Sentence } from '../text/sentences';
import { spansIn, textOf } from '../text/spans';
import { type Audience, audienceReaderFor, EVERYONE } from './audience';

/** How many sentences above a date a heading is looked for, and below the top a greeting. */
const REACH = 40;
const LONGEST_HEADING = 80;

const WHOLE_SCHOOL = anyOf`
  whole[ -]school, all (?:pupils|students|classes|grades|year groups),
  school (?:is |will be )?closed, inset, ^half[ -]term, каникулы, вс(?:я|ей|ю) школ…,
  все(?:х|м)? класс…, общешкольн…`;
const GREETING = pattern`^\W*${anyOf`
  dear, hi, hello, (?:to|for) (?:the |all )?(?:parents?|famil…),
  уважаем…, дорог…, родителям, вниманию, здравствуйте, добр… (?:день|вечер|утро)`}`;
const ADDRESS_LINE = pattern`${anyOf`
  ^to, ^re, ^who, ^name, subject, passengers?, travell?ers?, guests?, patient, child, student,
  pupil, тема, пассажиры?, гости, пациент`}:`;
const SAME_PEOPLE = anyOf`
  ^the, ^this, it, they, their, them, also, children, они, их, им, них, также, дети, ребят…`;

/** Gives the audience of the first of the sentences that names one. */
type FirstIn = (sentences: readonly Sentence[]) => Audience | undefined;

function isHeading(sentence: Sentence, scan: Scan): boolean {
  const { text } = sentence;
  if (text.endsWith(':')) return true;
  if (scan.isChat || scan.datedSentences.has(sentence)) return false;
  return (
    text.length <= LONGEST_HEADING &&
    !/[.?]$/.test(text) &&
    (!text.endsWith('!') || sentence.index === 0)
  );
}

/** The nearest heading and any that stand with it, but none from an earlier section. */
function headingsIn(above: readonly Sentence[], scan: Scan, firstIn: FirstIn): Sentence[] {
  const nearest = above.findIndex((sentence) => {
    if (!isHeading(sentence, scan)) return false;
    const opensParagraph = scan.sentences[sentence.index - 1]?.paragraph !== sentence.paragraph;
    return opensParagraph || sentence.text.endsWith(':') || firstIn([sentence]);
  });
  if (nearest === -1) return [];
  return untilDated(above.slice(nearest), scan).filter((sentence) => isHeading(sentence, scan));
}

function isPersonal(audience: Audience | undefined): boolean {
  return audience?.reasons.some((reason) => reason.kind === 'named') ?? false;
}

/** A letter with one event, or one that names only one child, is all about them. */
function onlySubject(
  around: readonly Sentence[],
  scan: Scan,
  firstIn: FirstIn,
): Audience | undefined {
  const [first, ...others] = around.flatMap((sentence) => firstIn([sentence]) ?? []);
  if (!first || scan.eventSentences.size <= 1) return first;
  return isPersonal(first) && others.every((other) => isDeepStrictEqual(other, first))
    ? first
    : undefined;
}

/** One class's event says nothing of the next event in its paragraph, unless that refers back. */
function carriesOver(source: Sentence, sentence: Sentence, scan: Scan, firstIn: FirstIn): boolean {
  if (source.line !== sentence.line) return false;
  const areBothEvents = scan.eventSentences.has(source) && scan.eventSentences.has(sentence);
  return !areBothEvents || SAME_PEOPLE.test(sentence.text) || isPersonal(firstIn([source]));
}

function greetingsOf(scan: Scan): Sentence[] {
  return scan.sentences.slice(0, REACH).filter((sentence) => {
    const isTitle = sentence.index === 0 && isHeading(sentence, scan);
    const isGreeting = GREETING.test(sentence.text) && !scan.datedSentences.has(sentence);
    return isTitle || isGreeting || ADDRESS_LINE.test(sentence.text);
  });
}

function inheritedBy(
  own: Sentence,
  greetings: readonly Sentence[],
  scan: Scan,
  firstIn: FirstIn,
): Audience | undefined {
  const { index } = own;
  const above = scan.sentences.slice(Math.max(0, index - REACH), index).toReversed();
  const below = untilDated(scan.sentences.slice(index + 1, index + REACH), scan);
  return (
    firstIn(
      [...above, ...below.slice(0, 1)].filter((source) => carriesOver(source, own, scan, firstIn)),
    ) ??
    firstIn(headingsIn(above, scan, firstIn)) ??
    firstIn(greetings) ??
    onlySubject([...above, ...below], scan, firstIn)
  );
}

/**
 * Works out whom each finding of a letter is for: by its own words, else the model's if the letter
 * has them, else the words before it, a heading, a greeting or the letter's only subject.
 */
export function addresseeFinderFor(letter: Letter, scan: Scan): (evidence: Evidence) => Audience {
  const read = audienceReaderFor(letter.members.filter(isChild));
  const audiences = new Map<Sentence, Audience | undefined>();

  function audienceOf(sentence: Sentence): Audience | undefined {
    if (!audiences.has(sentence)) audiences.set(sentence, read(textOf(scan.text, sentence)));
    return audiences.get(sentence);
  }
  const firstIn: FirstIn = (sentences) => sentences.map(audienceOf).find(Boolean);
  const greetings = greetingsOf(scan);

  /** "Off because of the Year 6 gala" and "moved to the Year 5 room" name a class only in passing. */
  function statedIn(words: string, { action, place }: Evidence['finding']): Audience | undefined {
    const audience = read(words);
    if (!audience || isPersonal(audience) || action === 'add') return audience;
    return read(withoutReason(words).replace(place ?? '', ''));
  }

  return ({ finding, quote, found }) => {
    const own = found?.clause ?? quote;
    const [sentence] = spansIn(scan.sentences, own);
    const claimed = finding.who.filter((words) => scan.folded.includes(fold(words).trim()));
    const stated = statedIn(textOf(scan.text, own), finding) ?? read(claimed.join('; '));
    if (stated || !sentence) return stated ?? EVERYONE;
    if (finding.isForEveryone || WHOLE_SCHOOL.test(sentence.text)) return EVERYONE;
    return (
      read(scan.text.slice(sentence.start, own.start)) ??
      firstIn(found?.replaces ? [found.replaces.sentence] : []) ??
      inheritedBy(sentence, greetings, scan, firstIn) ??
      EVERYONE
    );
  };
}
