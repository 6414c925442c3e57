import { addDays, format } from 'date-fns';

import { completionOf } from '../../../../dev/server/testing/loopback-model';
import { findingWith } from '../../../src/reading/letter-model';
import { until } from './waiting';

// The built server has only the system's clock.
const tripDate = addDays(new Date(), 30);

export const TRIP_DAY = format(tripDate, 'yyyy-MM-dd');
export const LETTER = `The museum trip is on ${format(tripDate, 'd MMMM yyyy')} at 9:00`;
export const TRIP_FINDING = findingWith({
  quote: LETTER,
  title: 'Museum trip',
  date: TRIP_DAY,
  startTime: '09:00',
});

/** What the loopback model answers to a letter. */
export function replyWith(findings) {
  return completionOf(JSON.stringify({ title: 'Trip letter', kind: 'letter', findings }));
}

/** The item with its `content`, once its reading has ended. */
export function whenRead(person, { id }) {
  return until(async () => {
    const item = await person.get(`/inbox/${id}`);
    return item.status !== 'processing' && item;
  });
}

export async function cardsOf(person, item) {
  return (await whenRead(person, item)).content.proposals;
}
