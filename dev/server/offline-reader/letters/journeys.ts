import type { Scan } from '@pencilled/server/reading/dates/find-dates';
import { type Finding, findingWith } from '@pencilled/server/reading/letter-model';
import { languageOf } from '@pencilled/server/reading/text/language';
import { anyOf, fold, matchesOf, pattern } from '@pencilled/server/reading/text/patterns';
import { spanOf } from '@pencilled/server/reading/text/spans';

import { wordsOf, wordsStarting } from './passages';

/** What a journey is and where it goes is said near the top. */
const HEAD_CHARACTERS = 2_000;

const BOOKED = anyOf`
  booking, reservation, itinerary, e-?tickets?, boarding pass, passengers?, confirmation,
  брон[ьи]…, билет…, маршрутная квитанция, пассажир…`;
const BY_AIR = anyOf`flights?, fly, flying, air, airlines?, airways, рейс…, авиа…, вылет…, летим`;
const BY_RAIL = anyOf`trains?, rail…, поезда?`;
const STAY = anyOf`check[ -]?out, nights, заезд`;
const TRAVEL = pattern`${BY_AIR}|${BY_RAIL}|${STAY}|${anyOf`outbound, outward, ferry`}`;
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
const LODGING = anyOf`hotel, lodge, resort, inn, cottage, villa, apartments?, отель, гостиница, гостевой дом`;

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

export function isBooking({ folded }: Scan): boolean {
  const head = folded.slice(0, HEAD_CHARACTERS);
  return BOOKED.test(head) && TRAVEL.test(head) && !/dear parents|уважаемые родители/.test(head);
}

/** «В Португалию» is a trip to «Португалия». */
function inNominative(name: string): string {
  return name.replace(/ию$/, 'ия').replace(/(?<=[вндзлмрпт])у$/, 'а');
}

function destinationIn(words: string): string | undefined {
  const leads = DESTINATION_LEADS.flatMap((lead) => matchesOf(lead, fold(words)));
  const names = leads.map((lead) => wordsStarting(words.slice(spanOf(lead).end), 3).join(' '));
  const name = names.find(Boolean);
  return name && inNominative(name);
}

function lodgingIn(scan: Scan): string | undefined {
  const line = scan.sentences.find(({ text }) => LODGING.test(text) && text.length < 60);
  return (
    line &&
    wordsOf(scan, line)
      .replace(/^.*(?::| at) /i, '')
      .replace(/ is confirmed.*|[.!]$/i, '')
  );
}

/** Names the legs of a booking or of "We fly to Portugal…", and adds the trip that they make. */
export function asJourney(
  findings: readonly Finding[],
  legs: readonly Finding[],
  scan: Scan,
): Finding[] {
  const head = wordsOf(scan, { start: 0, end: HEAD_CHARACTERS });
  const [first] = legs;
  const last = legs.at(-1);
  if (
    !first ||
    !last ||
    !(isBooking(scan) || (OUR_JOURNEY.test(fold(head)) && scan.sentences.length <= 3))
  )
    return [...findings];

  const words = WORDS[languageOf(head)];
  const lodging = STAY.test(fold(head)) ? lodgingIn(scan) : undefined;
  const destination = lodging ?? destinationIn(head);
  const [, means = words.other] =
    (
      [
        [BY_AIR, words.air],
        [BY_RAIL, words.rail],
      ] as const
    ).find(([kind]) => kind.test(fold(head))) ?? [];

  function named(leg: Finding): Finding {
    if (lodging && leg.endDate) return { ...leg, title: lodging, place: lodging };
    if (leg !== first) return { ...leg, title: leg === last ? means + words.back : means };
    const name = leg.endDate && !leg.startTime ? words.trip : means;
    return { ...leg, title: destination ? name + words.to + destination : name };
  }

  const trip = findingWith({
    action: 'trip',
    quote: first.quote,
    title: destination ?? words.trip,
    date: first.date,
    endDate: last.endDate ?? last.date,
  });
  return [...findings.map((finding) => (legs.includes(finding) ? named(finding) : finding)), trip];
}
