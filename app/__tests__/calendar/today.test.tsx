import { screen } from '@testing-library/react-native';

import { createDevice, openApp, WIDE } from '../support/app';
import { createFamily } from '../support/server';
import { tap } from '../support/user';
import { addEvent, deleteEvent, findButton, PIANO, queryButton } from './steps';

test('a row says when, for whom, where and who takes', async () => {
  const { parent, sibling, nanny } = await createFamily();
  await addEvent(parent, { ...PIANO, place: 'Hall', childIds: [sibling.id], takerId: nanny.id });

  await openApp(parent);

  expect(await findButton('Piano · 15:30 · 16:15 · Leo · Hall · Anna takes')).toBeOnTheScreen();
});

test('a series begun long ago is in Today', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { ...PIANO, date: '2019-09-05', rrule: 'FREQ=WEEKLY;BYDAY=TH' });

  await openApp(parent);

  expect(await findButton(/^Piano/)).toBeOnTheScreen();
});

test('a span says which of its days this is', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { title: 'Holiday', date: '2026-12-30', endDate: '2027-01-09' });

  await openApp(parent);

  expect(await screen.findByText('Day 9 of 11')).toBeOnTheScreen();
});

test("a child's tab leaves out only the other children's events", async () => {
  const { parent, child, sibling } = await createFamily();
  await addEvent(parent, { ...PIANO, childIds: [sibling.id] });
  await addEvent(parent, { title: 'Ballet', childIds: [child.id] });
  await addEvent(parent, { title: 'Fair' });
  await openApp(parent);

  await tap('Masha', 'tab');

  expect([/^Piano/, /^Ballet/, /^Fair/].filter(queryButton)).toEqual([/^Ballet/, /^Fair/]);
});

test("Today is the household's day on a phone in another zone", async () => {
  const { parent } = await createFamily();

  await openApp(parent, { device: createDevice({ timeZone: 'Pacific/Honolulu' }) });

  expect(screen.getByRole('heading', { name: 'Thursday' })).toBeOnTheScreen();
  expect(screen.getByText(/another time zone.*at home it is 09:00/)).toBeOnTheScreen();
});

test('another zone with the same clock is not remarked on', async () => {
  const { parent } = await createFamily();

  await openApp(parent, { device: createDevice({ timeZone: 'Europe/Lisbon' }) });

  expect(screen.queryByText(/another time zone/)).toBeNull();
});

test('a wide Today shows the week ahead while nothing is selected', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-01-14' });

  await openApp(parent, { size: WIDE });

  expect(await findButton(/^Museum trip/)).toBeOnTheScreen();
});

test('a detail names the event that it clashes with', async () => {
  const { parent, sibling } = await createFamily();
  await addEvent(parent, { ...PIANO, childIds: [sibling.id] });
  await addEvent(parent, { title: 'Dentist', startTime: '16:00', childIds: [sibling.id] });
  await openApp(parent);

  await tap(/^Dentist.*clashes with another event/);

  expect(
    await screen.findByText('For Leo, this clashes with “Piano” on Thu 7 Jan, 15:30–16:15.'),
  ).toBeOnTheScreen();
});

test("a series' detail says how it repeats", async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { ...PIANO, skippedDates: ['2027-01-14'] });
  await openApp(parent);

  await tap(/^Piano/);

  expect(await screen.findByText('Every Thursday')).toBeOnTheScreen();
  expect(screen.getByText('Until 21 Jan 2027 · except 14 Jan')).toBeOnTheScreen();
});

test.each(['one', 'following', 'all'])(
  'an open lesson gives way when someone deletes "%s"',
  async (scope) => {
    const { parent, otherParent } = await createFamily();
    const series = await addEvent(parent, PIANO);
    await openApp(parent);
    await tap(/^Piano/);

    await deleteEvent(otherParent, series, { scope, occurrenceDate: '2027-01-07' });

    expect(await screen.findByText('No longer here')).toBeOnTheScreen();
  },
);

test.each(['nanny', 'child', 'driver'])(
  'a %s is offered no way to change an event',
  async (role) => {
    const family = await createFamily();
    await addEvent(family.parent, PIANO);
    await openApp(family[role]);

    await tap(/^Piano/);

    await screen.findByRole('heading', { name: 'Piano' });
    expect(queryButton(/^(Edit|Delete)/)).toBeNull();
  },
);

test('a driver is offered no way to add an event', async () => {
  const { driver } = await createFamily();

  await openApp(driver);

  expect(queryButton(/an event$/)).toBeNull();
});
