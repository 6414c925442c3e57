import { randomUUID } from 'node:crypto';

import { addDays, weekdayOf } from '@pencilled/core/days';
import { occurrencesIn } from '@pencilled/core/occurrences';
import { toRrule } from '@pencilled/core/series';
import { comingSkippedDates, findReplacement } from '@pencilled/core/skipped-dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { useHousehold } from '@/stores/household-store';
import { useOutbox } from '@/stores/outbox-queue';
import { queueWrite } from '@/stores/outbox-store';
import { startApp, stopApp } from '@/stores/start-app';
import { sync } from '@/stores/sync-store';
import { waitBeforeRetry } from '@/utils/backoff';

import {
  addEvent,
  deletionOf,
  editEvent,
  editOf,
  restorationOf,
  SWIMMING,
} from '../../../server/test/calendar/steps';
import { eventsOf, proposeEvent } from '../../../server/test/proposals/steps';
import { createFamily } from '../support/server';
import { createRelayedDevice } from './relay';
import { saveNewEvent } from './steps';

const RUNS = { seed: 20270107, numRuns: 12, endOnFailure: true };

const anySteps = fc.array(
  fc.record({
    action: fc.constantFrom(
      'add',
      'edit',
      'edit',
      'move',
      'move',
      'delete',
      'restore',
      'approve',
      'contact',
      'restart',
    ),
    scope: fc.constantFrom('one', 'following', 'all'),
    number: fc.nat(99),
  }),
  { minLength: 3, maxLength: 8 },
);

function shown() {
  return useHousehold.getState().snapshot;
}

function byId(events) {
  return Object.fromEntries(events.map((event) => [event.id, event]));
}

/** A parent's phone with a series and a card, whose writes the server will not take for now. */
async function startHeldUpPhone() {
  const family = await createFamily();
  const series = await addEvent(family.parent, { ...SWIMMING, skippedDates: ['2027-01-26'] });
  await proposeEvent(family.nanny);
  const { relay, device } = await createRelayedDevice();
  stopApp();
  await AsyncStorage.clear();
  await device.secureStore.write('credentials', JSON.stringify(family.parent.credentials));
  await startApp(device);
  await sync();
  relay.writeAnswer = { status: 429, code: 'tooManyRequests' };
  return { ...family, series, relay, device };
}

function dayLater({ rrule }, from) {
  const date = addDays(from, 1);
  const repeat = { every: 'week', weekdays: [weekdayOf(date)], until: addDays(date, 28) };
  return { date, rrule: rrule && toRrule(repeat) };
}

function changeOccurrence({ action, scope, number }) {
  const occurrences = occurrencesIn(shown().events, shown().window);
  if (occurrences.length === 0) return undefined;
  const { event, date } = occurrences[number % occurrences.length];
  const target = { scope, occurrenceDate: date };
  if (action === 'delete')
    return queueWrite({ kind: 'deleteEvent', id: event.id, body: deletionOf(event, target) });
  const changes = action === 'move' ? dayLater(event, date) : { title: `Edit ${number}`, date };
  const body = editOf(event, changes, target);
  return queueWrite({ kind: 'editEvent', id: event.id, body });
}

function restoreSomeDate() {
  const { events, window } = shown();
  for (const series of events) {
    const dates = comingSkippedDates(series, window.from);
    const date = dates.find((each) => !findReplacement(series, each, events));
    if (date)
      return queueWrite({ kind: 'restoreDate', id: series.id, body: restorationOf(series, date) });
  }
}

function take(step, device) {
  const [card] = shown().proposals;
  switch (step.action) {
    case 'restart':
      stopApp();
      return startApp(device);
    case 'add':
      return saveNewEvent({ title: `New ${step.number}` });
    case 'restore':
      return restoreSomeDate();
    case 'approve':
      return card && queueWrite({ kind: 'approve', id: card.id, body: card.change });
    case 'contact':
      return queueWrite({
        kind: 'saveContact',
        writeId: randomUUID(),
        id: randomUUID(),
        body: { name: 'School', phone: '0123 456', relation: '' },
      });
    default:
      return changeOccurrence(step);
  }
}

afterEach(stopApp);

test('whatever is queued, the server ends with the calendar that the phone showed', async () => {
  const property = fc.asyncProperty(anySteps, fc.nat(3), async (steps, lostAnswers) => {
    const { parent, relay, device } = await startHeldUpPhone();
    for (const step of steps) await take(step, device);
    const promised = byId(shown().events);

    Object.assign(relay, { writeAnswer: undefined, answersToLose: lostAnswers });
    for (let tries = 0; tries <= lostAnswers; tries += 1) await sync();

    expect(byId(await eventsOf(parent))).toEqual(promised);
    expect(useOutbox.getState().entries).toEqual([]);
  });

  await fc.assert(property, RUNS);
});

test("whatever is queued, the other parent's edit is never overwritten", async () => {
  const property = fc.asyncProperty(anySteps, async (steps) => {
    const { otherParent, series, relay, device } = await startHeldUpPhone();
    for (const step of steps) await take(step, device);
    await editEvent(otherParent, series, { place: 'Riverside pool' });

    relay.writeAnswer = undefined;
    await sync();

    expect(await otherParent.get(`/events/${series.id}`)).toEqual({
      ...series,
      place: 'Riverside pool',
      version: 2,
    });
  });

  await fc.assert(property, RUNS);
});

test.each([
  [0, 250, 500],
  [3, 2_000, 4_000],
  [2_000, 15_000, 30_000],
])('after %i failures the wait is %i to %i ms', (failures, least, most) => {
  const wait = waitBeforeRetry(failures);

  expect(wait).toBeGreaterThanOrEqual(least);
  expect(wait).toBeLessThanOrEqual(most);
});
