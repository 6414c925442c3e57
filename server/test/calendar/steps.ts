import { randomUUID } from 'node:crypto';

import { eventWith, fieldsOf } from '@pencilled/core/events';

/** Tuesdays at 17:00, from 5 January to 2 February 2027. */
export const SWIMMING = {
  title: 'Swimming',
  date: '2027-01-05',
  startTime: '17:00',
  rrule: 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270202',
};

/** An all-day event today, for the whole family unless it names children. */
export function someEvent(known = {}) {
  const wholeFamily = !('childIds' in known);
  return eventWith({ title: 'Museum trip', date: '2027-01-07', wholeFamily, ...known });
}

export async function addEvent(parent, known = {}) {
  const id = randomUUID();
  await parent.put(`/events/${id}`, someEvent(known));
  return parent.get(`/events/${id}`);
}

export function deletionOf(event, known = {}) {
  const before = fieldsOf(event);
  return { writeId: randomUUID(), before, scope: 'all', occurrenceDate: event.date, ...known };
}

export function editOf(event, changes, known = {}) {
  return { ...deletionOf(event, known), fields: { ...fieldsOf(event), ...changes } };
}

export function editEvent(parent, event, changes, known = {}) {
  return parent.post(`/events/${event.id}/edit`, editOf(event, changes, known));
}

export function deleteEvent(parent, event, known = {}) {
  return parent.post(`/events/${event.id}/deletion`, deletionOf(event, known));
}

/** Edits one lesson alone, and returns the series as it then stands. */
export async function moveLesson(parent, series, from, to) {
  await editEvent(
    parent,
    series,
    { date: to, rrule: null },
    { scope: 'one', occurrenceDate: from },
  );
  return parent.get(`/events/${series.id}`);
}

export function restorationOf(series, occurrenceDate) {
  return { writeId: randomUUID(), before: fieldsOf(series), occurrenceDate };
}

export function restoreDate(parent, series, date) {
  return parent.post(`/events/${series.id}/restoration`, restorationOf(series, date));
}
