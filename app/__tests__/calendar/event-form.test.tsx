import { screen, waitFor } from '@testing-library/react-native';

import { NARROW, openApp, resize, WIDE } from '../support/app';
import { createFamily } from '../support/server';
import { pick, tap, type } from '../support/user';
import { addEvent, editEvent, expectSaved, PIANO } from './steps';

async function startEvent(person, options = {}) {
  await openApp(person, options);
  await tap('Add an event');
  await type('Title', 'Judo');
}

async function openPiano(parent) {
  const series = await addEvent(parent, PIANO);
  await openApp(parent);
  await tap(/^Piano/);
  return series;
}

test('a parent who has not consented adds an event by hand', async () => {
  const { parent, sibling, driver } = await createFamily({ consent: false });
  await startEvent(parent);
  await tap('Leo', 'checkbox');
  await pick('Date', '2027-01-09');
  await type('Place', 'Leisure centre');
  await pick('Starts', '10:00');
  await pick('Ends', '11:30');
  await type('Note', 'White belt');
  await tap('Viktor', 'radio');

  await tap('Save');

  await expectSaved(parent, [
    {
      title: 'Judo',
      date: '2027-01-09',
      startTime: '10:00',
      endTime: '11:30',
      place: 'Leisure centre',
      note: 'White belt',
      childIds: [sibling.id],
      takerId: driver.id,
    },
  ]);
});

test('an event for nobody is not saved', async () => {
  const { parent } = await createFamily();
  await startEvent(parent);

  await tap('Save');

  expect(await screen.findByText('Choose a child or the whole family')).toBeOnTheScreen();
});

test('an end before the start is mended by a later last day', async () => {
  const { parent } = await createFamily();
  await startEvent(parent);
  await tap('Whole family', 'checkbox');
  await pick('Starts', '18:00');
  await pick('Ends', '10:00');
  await tap('Save');
  await screen.findByText(/It must end after it starts/);

  await pick('Last day', '2027-01-08');
  await tap('Save');

  await expectSaved(parent, [{ endDate: '2027-01-08', endTime: '10:00' }]);
});

test("a series' dates are previewed before it is saved", async () => {
  const { parent } = await createFamily();
  await startEvent(parent);

  await tap('Every other week', 'radio');
  await tap('Saturday', 'checkbox');
  await pick('Repeat until', '2027-01-21');

  const dates = screen.getAllByText(/^\w{3} \d+ Jan$/).map(({ props }) => props.children);
  expect(dates).toEqual(['Thu 7 Jan', 'Sat 9 Jan', 'Thu 21 Jan']);
});

test('a clash warns without blocking', async () => {
  const { parent, sibling } = await createFamily();
  await addEvent(parent, { ...PIANO, childIds: [sibling.id] });
  await startEvent(parent);
  await tap('Leo', 'checkbox');
  await pick('Starts', '16:00');
  await screen.findByText(/For Leo, this clashes with “Piano”/);

  await tap('Save');

  await expectSaved(parent, [{ title: 'Piano' }, { title: 'Judo' }]);
});

test('closing asks first when only a choice was changed', async () => {
  const { parent } = await createFamily();
  await openApp(parent);
  await tap('Add an event');
  await tap('Leo', 'checkbox');

  await tap('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a half-written event survives a fold', async () => {
  const { parent } = await createFamily();
  await startEvent(parent, { size: WIDE });

  resize(NARROW);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Judo');
});

test.each([
  [
    'Only this one',
    [{ skippedDates: ['2027-01-07'] }, { date: '2027-01-07', startTime: '17:00', rrule: null }],
  ],
  [
    'This and following',
    [
      { rrule: 'FREQ=WEEKLY;BYDAY=TH;UNTIL=20270106' },
      { date: '2027-01-07', startTime: '17:00', rrule: PIANO.rrule },
    ],
  ],
  ['The whole series', [{ date: '2026-12-31', startTime: '17:00' }]],
])('"%s" can be given a new time', async (scope, events) => {
  const { parent } = await createFamily();
  await openPiano(parent);
  await tap('Edit');
  await tap(scope);

  await pick('Starts', '17:00');
  await tap('Save');

  await expectSaved(parent, events);
  expect(await screen.findByText('17:00–17:45')).toBeOnTheScreen();
});

test.each([
  ['Only this one', [{ skippedDates: ['2027-01-07'] }]],
  ['This and following', [{ rrule: 'FREQ=WEEKLY;BYDAY=TH;UNTIL=20270106' }]],
  ['The whole series', []],
])('"%s" can be deleted', async (scope, events) => {
  const { parent } = await createFamily();
  await openPiano(parent);
  await tap('Delete…');

  await tap(scope, 'radio');
  await tap('Delete');

  await expectSaved(parent, events);
});

test("a form that was open during the other parent's edit does not overwrite it", async () => {
  const { parent, otherParent } = await createFamily();
  const series = await openPiano(parent);
  await tap('Edit');
  await tap('The whole series');
  await editEvent(otherParent, series, { place: 'Room 4' });
  await screen.findByText('Room 4');

  await type('Title', 'Organ');
  await tap('Save');

  expect(await screen.findByText(/1 change was not saved/)).toBeOnTheScreen();
  await expectSaved(parent, [{ title: 'Piano', place: 'Room 4' }]);
});

test("a child's event becomes a card for the parents", async () => {
  const { parent, child } = await createFamily();
  await openApp(child);
  await tap('Masha', 'tab');
  await tap('Suggest an event');
  await type('Title', 'Sleepover');

  await tap('Send for approval');

  await waitFor(async () =>
    expect(await parent.snapshot()).toMatchObject({
      events: [],
      proposals: [{ change: { event: { title: 'Sleepover', childIds: [child.id] } } }],
    }),
  );
});
