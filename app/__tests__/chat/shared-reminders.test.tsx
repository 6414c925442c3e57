import { screen, waitFor } from '@testing-library/react-native';

import { addSharedReminder } from '../../../server/test/chat/steps';
import { openApp } from '../support/app';
import { createFamily } from '../support/server';
import { tap, type } from '../support/user';

async function expectSnapshot(person, expected) {
  await waitFor(async () => expect(await person.snapshot()).toMatchObject(expected));
}

test('a parent adds a shared reminder on Today', async () => {
  const { parent, nanny } = await createFamily();
  await openApp(parent);

  await tap('Add a reminder');
  await type('What to do', 'Call the school');
  await tap('Save');

  await expectSnapshot(nanny, { reminders: [{ text: 'Call the school', time: '10:00' }] });
});

test('a parent ticks a shared reminder', async () => {
  const { parent } = await createFamily();
  await addSharedReminder(parent);
  await openApp(parent);

  await tap('Take goggles', 'checkbox');

  await expectSnapshot(parent, { reminders: [{ done: true }] });
});

test('a parent deletes a shared reminder from its page', async () => {
  const { parent } = await createFamily();
  await addSharedReminder(parent);
  await openApp(parent);

  await tap(/^Take goggles/);
  await tap('Delete');
  await tap('Delete reminder');

  await expectSnapshot(parent, { reminders: [] });
});

test('a nanny sees no tick that would be refused', async () => {
  const { parent, nanny } = await createFamily();
  await addSharedReminder(parent);

  await openApp(nanny);

  await screen.findByText('Take goggles');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test("a nanny's reminder waits for a parent", async () => {
  const { parent, nanny } = await createFamily();
  await openApp(nanny);

  await tap('Suggest a reminder');
  await type('What to do', 'Buy plasters');
  await tap('Send to parents');

  const change = { kind: 'addReminder', reminder: { text: 'Buy plasters' } };
  await expectSnapshot(parent, { reminders: [], proposals: [{ change }] });
});
