import { screen, waitFor } from '@testing-library/react-native';

import { BOOKING, checklistOf, planTrip } from '../../../server/test/trips/steps';
import { fileDocument } from '../../../server/test/vault/steps';
import { findCard, openLetter } from '../cards/steps';
import { openApp, WIDE } from '../support/app';
import { createFamily } from '../support/server';
import { openSection, pick, press, tap, type } from '../support/user';

const CONSULATE = /for information only\. Confirm the entry rules with the consulate/;

async function openTrip() {
  const family = await createFamily();
  const tripId = await planTrip(family.parent, [family.parent]);
  const device = await openApp(family.parent);
  await openSection('Trips');
  await tap(/^Portugal/);
  await screen.findByText(CONSULATE);
  return { ...family, tripId, device };
}

async function startNewTrip() {
  const family = await createFamily({ consent: false });
  await openApp(family.parent);
  await openSection('Trips');
  await tap('Add a trip');
  await type('Destination', 'Georgia');
  await pick('Departure', '2027-04-02');
  await tap('Leo', 'checkbox');
  return family;
}

test('a trip made by hand has its return moved along with its departure', async () => {
  const { parent, sibling } = await startNewTrip();

  await tap('Save');

  await screen.findByRole('checkbox', { name: 'Parental consent letter' });
  expect(await parent.get('/trips')).toMatchObject([
    { destination: 'Georgia', endDate: '2027-04-09', travellerIds: [sibling.id] },
  ]);
});

test('a return before the departure is named beside its field', async () => {
  await startNewTrip();

  await pick('Return', '2027-04-01');
  await tap('Save');

  expect(await screen.findByText('The return cannot be before the departure')).toBeOnTheScreen();
});

test('a wide screen opens on the next trip, under the consulate banner', async () => {
  const { parent } = await createFamily();
  await planTrip(parent, [parent]);
  await openApp(parent, { size: WIDE });

  await openSection('Trips');

  expect(await screen.findByText(CONSULATE)).toBeOnTheScreen();
});

test('a tick reaches the other parent', async () => {
  const { parent, otherParent, tripId } = await openTrip();

  await tap('Passport', 'checkbox');

  await screen.findByText('1 of 3');
  expect((await checklistOf(otherParent, tripId, parent))[0].done).toBe(true);
});

test('a tick that cannot be sent is taken back', async () => {
  const { device } = await openTrip();
  await device.appEvents.setConnected(false);

  await tap('Passport', 'checkbox');

  await screen.findByText(/Pencilled cannot be reached/);
  expect(
    await screen.findByRole('checkbox', { name: 'Passport', checked: false }),
  ).toBeOnTheScreen();
});

test("an added item joins its traveller's list", async () => {
  await openTrip();

  await tap('Add an item for Elena');
  await type('What to take or do', 'Driving licence');
  await tap('Save');

  expect(await screen.findByRole('checkbox', { name: 'Driving licence' })).toBeOnTheScreen();
});

test('a removed item leaves the list', async () => {
  await openTrip();

  await tap(/^Check whether a visa is needed/);
  await tap('Remove from the list');
  await screen.findByText('Remove this item?');
  await tap('Remove from the list');

  expect(await screen.findByText('0 of 2')).toBeOnTheScreen();
});

test("the other parent's policy is linked after unlock", async () => {
  const { otherParent } = await openTrip();
  const policy = { type: 'insurance', title: 'Family policy', expiresOn: '2027-12-31' };
  await fileDocument(otherParent, otherParent, policy);

  await tap(/^Travel insurance/);
  await tap('Link a document');
  await tap('Unlock');
  await tap(/^Family policy/);

  expect(await screen.findByText('In the vault, valid to 31 Dec 2027')).toBeOnTheScreen();
});

test('an open checklist follows a renewal by the other parent', async () => {
  const { parent, otherParent } = await openTrip();
  const id = await fileDocument(otherParent, parent, { expiresOn: '2027-04-05' });
  await screen.findByText('Expires 5 Apr 2027, before the return');

  await fileDocument(otherParent, parent, { id, expiresOn: '2037-04-05' });

  expect(await screen.findByText('In the vault, valid to 5 Apr 2037')).toBeOnTheScreen();
});

test('an edit of the return raises the six-month warning', async () => {
  const { parent, otherParent } = await openTrip();
  await fileDocument(otherParent, parent, { expiresOn: '2028-02-20' });

  await tap('Edit trip');
  await pick('Return', '2027-08-28');
  await tap('Save');

  expect(await screen.findByText(/within six months after the return/)).toBeOnTheScreen();
});

test("an edit that the other parent's overtook says so", async () => {
  const { parent, otherParent, tripId } = await openTrip();
  await tap('Edit trip');
  await planTrip(otherParent, [parent], { id: tripId, destination: 'India' });
  await screen.findAllByText('India', { includeHiddenElements: true });

  await tap('Save');

  expect(await screen.findByText(/^Someone else changed this/)).toBeOnTheScreen();
});

test('a deleted trip leaves the list', async () => {
  await openTrip();

  await tap('Delete trip');
  await tap('Delete');

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

test("a booking's trip card takes another traveller before approval", async () => {
  const { parent, child, sibling } = await createFamily();
  await openLetter(parent, BOOKING);

  press((await findCard('Trip')).getByRole('button', { name: 'Edit' }));
  await tap('Masha', 'checkbox');
  await tap('Save and approve');

  await waitFor(async () => {
    const travellerIds = [parent.id, child.id, sibling.id];
    expect(await parent.get('/trips')).toMatchObject([{ destination: 'Lisbon', travellerIds }]);
  });
});
