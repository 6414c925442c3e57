import { expect, test } from 'vitest';

import { addEvent, SWIMMING } from '../calendar/steps';
import { sendLetter } from '../inbox/steps';
import { controls, createFamily } from '../support/server';
import { ofKind, REVIEW_TIME, runJobAt } from './steps';

const reviewsTo = (person) => ofKind('review', controls.pushesTo(person.id));

test('the review names each busy day of the coming week', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, SWIMMING);
  await addEvent(parent, { title: 'Camp', date: '2027-01-16', endDate: '2027-01-18' });

  await runJobAt(controls, REVIEW_TIME);

  expect(reviewsTo(parent)).toMatchObject([
    { title: 'The week ahead: 2 events', body: 'Tue: Swimming\nSat: Camp\nSun: Camp' },
  ]);
});

test.each([
  ['2027-01-09T19:00', 0],
  ['2027-01-10T18:45', 0],
  ['2027-01-10T23:45', 1],
  ['2027-01-11T00:00', 0],
])('a job that first runs at %s sends %i', async (time, count) => {
  const { parent } = await createFamily();
  await addEvent(parent, SWIMMING);

  await runJobAt(controls, `${time}:00Z`);

  expect(reviewsTo(parent)).toHaveLength(count);
});

test.each(['2027-01-10', '2027-01-18'])('an event on %s is outside the week', async (date) => {
  const { parent } = await createFamily();
  await addEvent(parent, { date });

  await runJobAt(controls, REVIEW_TIME);

  expect(reviewsTo(parent)).toEqual([]);
});

test.each([
  ['en', 'Clash on Tuesday: Swimming and Piano\nTue: Swimming, Piano'],
  ['ru', 'Накладка, вторник: «Swimming» и «Piano»\nВт: Swimming, Piano'],
])('a review in %s names a clash once', async (language, body) => {
  const { parent, child } = await createFamily({ language });
  const childIds = [child.id];
  await addEvent(parent, { ...SWIMMING, endTime: '18:00', childIds });
  await addEvent(parent, { title: 'Piano', date: '2027-01-12', startTime: '17:30', childIds });

  await runJobAt(controls, REVIEW_TIME);

  expect(reviewsTo(parent)).toMatchObject([{ body }]);
});

test.each([
  ['otherParent', '1 card waiting for you\nTue: Swimming'],
  ['nanny', 'Tue: Swimming'],
])('with a card waiting, the %s reads %j', async (part, body) => {
  const family = await createFamily();
  await addEvent(family.parent, SWIMMING);
  await sendLetter(controls, family.parent);

  await runJobAt(controls, REVIEW_TIME);

  expect(reviewsTo(family[part])).toMatchObject([{ body }]);
});

test('a member who turned the review off gets none', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, SWIMMING);
  await parent.put('/briefs', { wantsWeeklyReview: false });

  await runJobAt(controls, REVIEW_TIME);

  expect(reviewsTo(parent)).toEqual([]);
});
