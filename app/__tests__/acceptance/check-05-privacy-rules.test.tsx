import { screen } from '@testing-library/react-native';

import { addPrivateReminder, privateChat } from '../../../server/test/chat/steps';
import { openApp } from '../support/app';
import { createFamily, server } from '../support/server';
import { openSection, tap } from '../support/user';

async function openChildPageAsParent() {
  const { parent, child } = await createFamily();
  await addPrivateReminder(child, { text: 'Take goggles' });
  await privateChat(server.controls, child).ask('Remind me about the zebra tomorrow');
  await openApp(parent);
  await openSection('Family');
  await tap(/^Masha/);
  await tap('Unlock');
}

test("a parent can open a child's reminders", async () => {
  await openChildPageAsParent();

  expect(await screen.findByText('Take goggles')).toBeVisible();
});

test("the child's chat is not listed for a parent", async () => {
  await openChildPageAsParent();
  await screen.findByText('Take goggles');

  expect(screen.queryByText(/zebra|^chat$|(private|own) chat/i)).toBeNull();
});
