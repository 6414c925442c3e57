import { capitalise } from '@pencilled/core/day-words';
import type { Scan } from '@pencilled/server/reading/dates/find-dates';
import type { FoundDate } from '@pencilled/server/reading/dates/found-date';
import { BY_AIR, BY_RAIL, HEAD_CHARACTERS, STAY } from '@pencilled/server/reading/dates/tickets';
import { type Finding, findingWith } from '@pencilled/server/reading/letter-model';
import { languageOf } from '@pencilled/server/reading/text/language';
import { anyOf, fold, matchesOf, pattern } from '@pencilled/server/reading/text/patterns';
import { spanOf, spansIn } from '@pencilled/server/reading/text/spans';

import { sentencesAbove, sentencesBelow, wordsOf, wordsStarting } from './passages';

const SENTENCES_OF_A_NOTE = 3;

const OUR_JOURNEY = pattern`${anyOf`
  (?:we|i)(?:'re|'m| are| am| will|'ll)?(?: all)? (?:fly|flying|travel|travell?ing|driving|off),
  (?:family|plan a|add a) trip, holiday, (?:по|у|вы)?лет(?:им|аем), уезжаем, едем в отпуск,
  (?:запланируй|добавь) поездку`}(?: всей семьей)?(?= (?:to|in|во?|на) )`;

/** The words that lead to a destination, most telling first. */
const DESTINATION_LEADS = [
  pattern`${OUR_JOURNEY} \S+`,
  /(?:destination|направление|куда):/,
  pattern`${anyOf`flights?, trains?, tickets?, trip, stay, рейс, билеты?`} (?:to|in|во?)`,
  /→|->/,
  pattern`${anyOf`arrives?, arrival, arriving, прибытие, прилет`}[\s:|,]*(?: (?:at|in|в))?(?= )`,
  pattern`(?<=[a-zа-я)]) (?:to|-)(?= [a-zа-я])`,
];
/** "Denver (DEN) | - Orlando", "| London Paddington → Penzance". */
const ORIGIN =
  /(?<!\p{L})(?!from |flight |train )\p{L}{3,}(?:[ -]\p{L}+){0,2}(?: \([^)]{1,20}\))?(?=[\s|]+(?:→|->|[-–—]|to) )/iu;
const LODGING = anyOf`
  hotel, lodge, resort, inn, cottage, villa, apartments?, отель, гостиница, гостевой дом`;

const WORDS = {
  en: { air: 'Flight', rail: 'Train', other: 'Journey', to: ' to ', back: ' home', trip: 'Trip' },
  ru: {
    air: 'Вылет',
    rail: 'Поезд',
    other: 'Поездка',
    to: ': ',
    back: ' обратно',
    trip: 'Поездка',
  },
};

/** A finding with the date that it was made from. */
export interface Reading {
  readonly found: FoundDate;
  readonly finding: Finding;
}

/** «В Португалию» is a trip to «Португалия». */
function inNominative(name: string): string {
  const nominative = name.replace(/ию$/i, 'ия').replace(/(?<=[вндзлмрпт])у$/i, 'а');
  return name === name.toUpperCase() ? nominative.toUpperCase() : nominative;
}

function destinationIn(words: string): string | undefined {
  const leads = DESTINATION_LEADS.flatMap((lead) => matchesOf(lead, fold(words)));
  const names = leads.map((lead) => wordsStarting(words.slice(spanOf(lead).end), 3).join(' '));
  const name = names.find(Boolean);
  return name && inNominative(name);
}

function lodgingIn(words: string): string | undefined {
  const cells = words.split(/[\n\t|:,!]|\. | [-–—] | (?:at|in|is|has|for|confirm\w*) /i);
  const name = cells.find((cell) => LODGING.test(fold(cell)));
  return name && capitalise(name.trim());
}

function meansOf(folded: string): 'air' | 'rail' | 'other' {
  if (BY_AIR.test(folded)) return 'air';
  return BY_RAIL.test(folded) ? 'rail' : 'other';
}

/**
 * On a ticket, the place beside the first time is where it leaves and the next time is the
 * arrival.
 */
function withRoute({ found, finding }: Reading, scan: Scan): Finding {
  const lines = [found.sentence, ...sentencesBelow(scan, found)].filter(
    ({ paragraph }) => paragraph === found.sentence.paragraph,
  );
  const times = lines.flatMap((line) => spansIn(scan.times, line)).map(({ time }) => time);
  const arrival = found.startTime && times[times.indexOf(found.startTime) + 1];
  const origin = [...lines, ...sentencesAbove(scan, found).slice(0, 1)]
    .map((line) => ORIGIN.exec(wordsOf(scan, line))?.[0])
    .find(Boolean);
  return {
    ...finding,
    endTime: finding.endTime ?? arrival ?? null,
    place: origin ?? finding.place,
  };
}

function isJourney(scan: Scan): boolean {
  return (
    scan.isTicket || (scan.sentences.length <= SENTENCES_OF_A_NOTE && OUR_JOURNEY.test(scan.folded))
  );
}

/** Names the legs of a booking or of "We fly to Portugal…", and adds the trip that they make. */
export function asJourney(readings: readonly Reading[], scan: Scan): Finding[] {
  const legs = readings.filter(
    ({ found, finding }) => found.role === 'event' && finding.action === 'add',
  );
  const first = legs[0]?.finding;
  const last = legs.at(-1)?.finding;
  if (!first || !last || !isJourney(scan)) return readings.map(({ finding }) => finding);

  const head = wordsOf(scan, { start: 0, end: HEAD_CHARACTERS });
  const words = WORDS[languageOf(head)];
  const means = words[meansOf(fold(head))];
  const lodging = STAY.test(fold(head)) ? lodgingIn(head) : undefined;
  const destination = lodging ?? destinationIn(head);

  const findings = readings.map((reading) => {
    const { finding } = reading;
    if (!legs.includes(reading)) return finding;
    if (lodging && finding.endDate) return { ...finding, title: lodging, place: lodging };
    const name = finding.endDate && !finding.startTime ? words.trip : means;
    const there = finding === first && destination ? words.to + destination : '';
    const back = finding === last && last !== first ? words.back : '';
    return {
      ...(finding.startTime ? withRoute(reading, scan) : finding),
      title: name + there + back,
    };
  });
  const days = { date: first.date, endDate: last.endDate ?? last.date };
  const title = destination ?? words.trip;
  return [...findings, findingWith({ ...days, action: 'trip', quote: first.quote, title })];
}
