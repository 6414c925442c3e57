import { anyOf, pattern } from '../text/patterns';

/** What a booking is and where it goes is said near the top. */
export const HEAD_CHARACTERS = 2_000;

export const BY_AIR = anyOf`
  flights?, fly, flying, air, airlines?, airways, рейс…, авиа…, вылет…, летим,
  маршрутная квитанция`;
export const BY_RAIL = anyOf`trains?, rail…, поезда?`;
export const STAY = anyOf`check[ -]?out, \d+ nights, заезд`;

const LEG = anyOf`outbound, outward, ferry, arriv(?:es|ing), прибытие`;
const TRAVEL = pattern`${BY_AIR}|${BY_RAIL}|${STAY}|${LEG}`;
const BOOKED = anyOf`
  booking, reservation, itinerary, e-?tickets?, boarding pass, passengers?, confirmation,
  брон[ьи]…, билет…, маршрутная квитанция, пассажир…`;
const FROM_A_SCHOOL = anyOf`parents?, school, pupils, родител…, школ…, класса`;

/**
 * Whether folded text is a family's ticket or booking, as against a school's letter about
 * a trip.
 */
export function isTicket(folded: string): boolean {
  const head = folded.slice(0, HEAD_CHARACTERS);
  return BOOKED.test(head) && TRAVEL.test(head) && !FROM_A_SCHOOL.test(head);
}
