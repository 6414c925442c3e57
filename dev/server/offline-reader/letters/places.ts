import { capitalise } from '@pencilled/core/day-words';
import type { Scan } from '@pencilled/server/reading/dates/find-dates';
import type { FoundDate } from '@pencilled/server/reading/dates/found-date';
import { MOVED } from '@pencilled/server/reading/dates/wording';
import { anyOf, fold, matchesOf, pattern } from '@pencilled/server/reading/text/patterns';
import { spanOf } from '@pencilled/server/reading/text/spans';

import { sentencesAbove, sentencesBelow, wordsEnding, wordsOf, wordsStarting } from './passages';
import { ENGLISH_EVENT, ENGLISH_VENUE, RUSSIAN_VENUE } from './vocabulary';

const MOST_WORDS = 4;

const LABEL = pattern`${anyOf`
  where, venue, location, place, address, где, куда, адрес…,
  (?:место|пункт)(?: проведения| сбора| встречи)?`}(?::| -|\t)\s?`;
const LEADS_TO_PLACE = pattern`
  ^\W*$|(?:[\t|,(:@-] ?|\<(?:at|in|to|on|from|outside|by|visit…|в|на) )(?:the |our |my |a |their )?$`;
const NAMES_EVENT = pattern`^ (?:${ENGLISH_EVENT}|(?:day|week|notice|books?|is|will)\>)`;
const VERB_AFTER = pattern`^ (?:не|(?:занят|закрыт)[ао]?|[а-я]+(?:[аия]ла?|тся|[еи]т))\>`;
const NUMBER_OR_NAME = /^\.? ?(?:№ ?)?\d+[a-zа-я]?(?![\d\p{L}-])|^ [«"][^»"]{1,40}[»"]/iu;
const NAMED_AFTER = /^ (?:им\.|имени) ?(?:\p{L}\. ?){0,2}\p{L}+/iu;
const ADJECTIVE = /(?:[ыио]й|[ая]я|[ое]е|[ое]м|ей|ую|ого)$/i;
const RUSSIAN_PREPOSITION = /(?<=^|\s)(?:во?|на|у) (?:наш[а-я]+ )?$/i;
const NO_PLACE = anyOf`
  approx, around, least, home, work, end, start, same, latest, moment, time, school, arriv…, прибыти…`;
const AT = pattern`
  (?:@|${anyOf`
    at, (?:trip|visit|outing|travel…|off|head…) to, will visit, visiting`}) (?:the )?(?!${NO_PLACE})`;
const RUSSIAN_DESTINATION = pattern`${anyOf`
  поездк…, экскурси…, поход…, фестивал…, турнир…, соревновани…, сборы, (?:по)?едем, едет,
  идем`} (?=(?:во?|на) (?!экскурси|поход|поездк))`;
const DEPARTURE = pattern`${anyOf`
  departs?, departing, departure, вылет, отправление`}[\s:|,]*(?:from |из )?(?![\s|,]|${NO_PLACE})`;
const ADDRESS =
  /(?<!\p{L})(?:ул\.|улица|пр-т|проспект) [\p{L}\d -]{3,30}(?:, (?:д\. ?)?\d+)?|\b\d+ (?:\p{L}+ ){1,2}(?:road|street|lane|avenue|drive)\b/iu;
const BARE_START = /^(?:on |во? )?$/;
const REASON = /^.*, (?:so|поэтому) /i;

function labelledPlace(words: string): string | undefined {
  const label = LABEL.exec(fold(words));
  return label
    ? /^[^|\t;]{2,80}/.exec(words.slice(spanOf(label).end))?.[0].replace(/[.\s]+$/, '')
    : undefined;
}

/** "In the school hall", "Room 3". The last such word is the head of "Castle Museum". */
function englishVenue(words: string): string | undefined {
  const venues = matchesOf(ENGLISH_VENUE, fold(words)).map(spanOf);
  for (const [index, { start, end }] of venues.entries()) {
    if (venues[index + 1]?.start === end + 1 || NAMES_EVENT.test(fold(words.slice(end)))) continue;
    const name = [...wordsEnding(words.slice(0, start), MOST_WORDS), words.slice(start, end)].join(
      ' ',
    );
    if (!LEADS_TO_PLACE.test(fold(words.slice(0, end - name.length)))) continue;
    return name + (NUMBER_OR_NAME.exec(words.slice(end))?.[0] ?? '');
  }
  return undefined;
}

/** «В актовом зале» keeps its preposition, which spares putting the words into the nominative. */
function russianVenue(words: string): string | undefined {
  for (const { start, end } of matchesOf(RUSSIAN_VENUE, fold(words)).map(spanOf)) {
    const adjectives = wordsEnding(words.slice(0, start), 2).filter((word) => ADJECTIVE.test(word));
    const name = [...adjectives, words.slice(start, end)].join(' ');
    const before = words.slice(0, end - name.length);
    const preposition = RUSSIAN_PREPOSITION.exec(before)?.[0] ?? '';
    const after = words.slice(end);
    const isCell = LEADS_TO_PLACE.test(fold(before)) && !VERB_AFTER.test(fold(after));
    if (!preposition && !isCell) continue;
    const ownName = NUMBER_OR_NAME.exec(after) ?? NAMED_AFTER.exec(after);
    const rest = ownName?.[0] ?? ['', ...wordsStarting(after, 2)].join(' ');
    const isDeclined = /[аеиую]$/i.test(name) || fold(preposition).includes('наш');
    return (isDeclined ? preposition : '') + name + rest;
  }
  return undefined;
}

/** A name with no telling word in it: "at Bounce World", «поездка в Казань». */
function namedPlace(words: string): string | undefined {
  const folded = fold(words);
  const leads = [DEPARTURE, AT, RUSSIAN_DESTINATION].flatMap((lead) => matchesOf(lead, folded));
  const names = leads.map((lead) => {
    const rest = words.slice(spanOf(lead).end);
    const [preposition = ''] = /^(?:во?|на) /i.exec(rest) ?? [];
    const name = wordsStarting(` ${rest.slice(preposition.length)}`, MOST_WORDS).join(' ');
    return name && preposition + name;
  });
  return names.find(Boolean);
}

export function placeIn(words: string): string | undefined {
  return (
    labelledPlace(words) ??
    englishVenue(words) ??
    russianVenue(words) ??
    namedPlace(words) ??
    ADDRESS.exec(words)?.[0]
  );
}

/**
 * Looks in the date's own clause, then in the sentences round it that have no date of
 * their own.
 */
export function placeOf(found: FoundDate, scan: Scan): string | null {
  const { role, clause, sentence, repeat, replaces } = found;
  if (role === 'deadline') return null;
  // What comes before a move is its reason, and the place there is the one that cannot be used.
  const above = MOVED.test(sentence.text) ? [] : sentencesAbove(scan, found);
  const isOnlyEvent = scan.dates.every((each) => each.role !== 'event' || each.date === found.date);
  const near = [...sentencesBelow(scan, found), ...above].filter(
    ({ paragraph }) =>
      isOnlyEvent || scan.eventSentences.size === 1 || paragraph === sentence.paragraph,
  );
  const next = scan.dates.find((each) => each.sentence === sentence && each.start > clause.end);
  const isOneOfSittings = next && BARE_START.test(scan.folded.slice(next.clause.start, next.start));
  const shared = repeat || replaces || isOneOfSittings ? [sentence] : [];
  const corrected = replaces && scan.isChat ? [replaces.sentence] : [];
  const passages = [clause, ...shared, ...near, ...corrected].map((area) => wordsOf(scan, area));
  const place = passages.map((words) => placeIn(words.replace(REASON, ''))).find(Boolean);
  return place ? capitalise(place) : null;
}
