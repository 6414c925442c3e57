import { screen, waitFor, within } from '@testing-library/react-native';

import { expectSaved } from '../calendar/steps';
import { createFamily } from '../support/server';
import { press, tap } from '../support/user';
import { findCard, modelWillFind, openLetter } from './steps';

/** Fourteen dates: eight for other classes, two for the whole school, four for Masha and Leo. */
const DATES = [
  ['Year 1', 'Farm visit'],
  ['Year 2', 'Puppet show'],
  ['Year 4', 'Roman day'],
  ['Year 5', 'Planetarium'],
  ['Year 1', 'Phonics morning'],
  ['Year 2', 'Seaside walk'],
  ['Year 4', 'Recorder concert'],
  ['Year 5', 'Cycling course'],
  ['Whole school', 'Book fair'],
  ['Whole school', 'Photographs'],
  ['Year 3', 'Museum trip'],
  ['Year 3', 'Assembly'],
  ['Year 6', 'Practice papers'],
  ['Year 6', 'Disco'],
];

async function openNewsletter() {
  const { parent } = await createFamily();
  const findings = DATES.map(([who, title], index) => ({
    title,
    date: `2027-03-${index + 10}`,
    // 23 March 2027 is a Tuesday, so the disco's card is flagged.
    quote: `${who}: ${title} on ${title === 'Disco' ? 'Friday ' : ''}${index + 10} March`,
    who: who === 'Whole school' ? [] : [who],
    isForEveryone: who === 'Whole school',
  }));
  await modelWillFind(...findings);
  await openLetter(parent, findings.map(({ quote }) => quote).join('\n\n'));
  await findCard('Museum trip');
  return parent;
}

function cardTitles() {
  return screen.getAllByLabelText(/^Card: /).map((card) => card.props['aria-label'].slice(6));
}

function sayWholeFamilyForAll() {
  const question = within(screen.getByLabelText('Who are these 2 dates for?'));
  press(question.getByRole('checkbox', { name: 'Whole family' }));
}

test("the family's own cards come first, with other classes folded away", async () => {
  await openNewsletter();

  expect(cardTitles()).toEqual([
    'Museum trip',
    'Assembly',
    'Practice papers',
    'Disco',
    'Book fair',
    'Photographs',
  ]);
  expect(screen.getByText('8 cards')).toBeOnTheScreen();
});

test('a card gives the reason why it is here', async () => {
  await openNewsletter();

  expect((await findCard('Museum trip')).getByText('Masha is in Year 3')).toBeOnTheScreen();
});

test("other classes' cards unfold", async () => {
  await openNewsletter();

  await tap(/^For other classes/);

  await waitFor(() => expect(cardTitles()).toContain('Farm visit'));
});

test('"Approve all" takes only the complete, unflagged cards', async () => {
  const parent = await openNewsletter();

  await tap('Approve all 3');

  const titles = ['Museum trip', 'Assembly', 'Practice papers'];
  await expectSaved(
    parent,
    titles.map((title) => ({ title })),
  );
});

test("one tap says who all of the whole school's dates are for", async () => {
  const parent = await openNewsletter();

  sayWholeFamilyForAll();
  await tap('Approve all 2');

  await expectSaved(parent, [
    { title: 'Book fair', wholeFamily: true },
    { title: 'Photographs', wholeFamily: true },
  ]);
});

test('the first "Approve all" then counts those dates too', async () => {
  await openNewsletter();

  sayWholeFamilyForAll();

  expect(screen.getByRole('button', { name: 'Approve all 5' })).toBeOnTheScreen();
});

test('one action dismisses the rest', async () => {
  const parent = await openNewsletter();
  await tap('Approve all 3');

  await tap('Dismiss the rest (11)');
  await tap('Dismiss');

  await waitFor(async () => expect((await parent.snapshot()).proposals).toEqual([]));
  expect((await parent.snapshot()).events).toHaveLength(3);
});

test('a rejected card can be copied into the event form', async () => {
  const parent = await openNewsletter();
  press((await findCard('Museum trip')).getByRole('button', { name: 'Reject' }));

  await tap(/Tap to copy into a new event/);
  await tap('Save');

  await expectSaved(parent, [{ title: 'Museum trip', date: '2027-03-20' }]);
});
