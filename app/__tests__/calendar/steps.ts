import { screen, waitFor } from '@testing-library/react-native';

export { addEvent, deleteEvent, editEvent } from '../../../server/test/calendar/steps';

/** Thursdays from 31 December to 21 January. Today's is the second. */
export const PIANO = {
  title: 'Piano',
  date: '2026-12-31',
  startTime: '15:30',
  endTime: '16:15',
  rrule: 'FREQ=WEEKLY;BYDAY=TH;UNTIL=20270121',
};

/** A row's name starts with its title. A tile's starts with its date. */
export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function expectSaved(person, events) {
  return waitFor(async () => expect((await person.snapshot()).events).toMatchObject(events));
}
