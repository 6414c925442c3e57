import { expect, test } from 'vitest';

import { addEvent, someEvent, SWIMMING } from '../calendar/steps';
import { createFamily } from '../support/server';
import { planTrip } from '../trips/steps';
import { assistantCard } from './assistant-cards';
import { approve, eventsOf, statusOf } from './steps';

function eventCard(family, known = {}) {
  return assistantCard(family, { kind: 'addEvent', event: someEvent(known) });
}

test('two parents who each approve a twin card make one event', async () => {
  const family = await createFamily();
  const fromPhoto = await eventCard(family);
  const fromPdf = await eventCard(family, { title: 'Trip to the museum' });

  await Promise.all([approve(family.parent, fromPhoto), approve(family.otherParent, fromPdf)]);

  expect(await eventsOf(family.parent)).toHaveLength(1);
});

test('a card that would double a lesson of a series stays pending', async () => {
  const family = await createFamily();
  const card = await eventCard(family, { title: 'Swimming', date: '2027-01-19' });
  await addEvent(family.otherParent, SWIMMING);

  const response = await approve(family.parent, card);

  expect(response.body.code).toBe('alreadyAdded');
  expect(await statusOf(family.parent, card)).toBe('pending');
});

test('a twin can be added anyway', async () => {
  const family = await createFamily();
  await addEvent(family.parent);
  const card = await eventCard(family);

  await approve(family.parent, card, { ...card.change, addAnyway: true });

  expect(await eventsOf(family.parent)).toHaveLength(2);
});

test("the other child's event of the same name is no twin", async () => {
  const family = await createFamily();
  await addEvent(family.parent, { childIds: [family.child.id] });

  await approve(family.parent, await eventCard(family, { childIds: [family.sibling.id] }));

  expect(await eventsOf(family.parent)).toHaveLength(2);
});

test('a trip that is already planned is not doubled', async () => {
  const family = await createFamily();
  const trip = {
    destination: 'Lisbon',
    startDate: '2027-07-24',
    endDate: '2027-08-07',
    travellerIds: [family.parent.id],
  };
  const card = await assistantCard(family, { kind: 'addTrip', trip });
  await planTrip(family.parent, [family.parent]);

  expect((await approve(family.parent, card)).body.code).toBe('alreadyAdded');
});
