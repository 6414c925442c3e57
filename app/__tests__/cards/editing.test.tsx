import { act, screen } from '@testing-library/react-native';

import { addEvent } from '../calendar/steps';
import { leaveAndReturn, openPrivateSpace, say } from '../chat/steps';
import { openApp } from '../support/app';
import { createFamily } from '../support/server';
import { tap, type } from '../support/user';
import { openPassportCard } from './steps';

const TYPED = 'Half-written';

async function editPrivateCard() {
  const device = await openApp((await createFamily()).child);
  await openPrivateSpace();
  await tap('Chat', 'tab');
  await say('Remind me to feed the zebra tomorrow at 8', 'Private message');
  await tap('Edit');
  await type('What to do', TYPED);
  return device;
}

async function editPassportCard() {
  const { device } = await openPassportCard();
  await tap('Edit');
  await type('Issuing country', TYPED);
  return device;
}

describe.each([
  ['a private card', editPrivateCard],
  ["a passport's card", editPassportCard],
])('the editor of %s', (_name, edit) => {
  test('is hidden by a lock', async () => {
    await leaveAndReturn(await edit());

    expect(screen.queryByDisplayValue(TYPED, { includeHiddenElements: true })).toBeNull();
  });

  test('returns after unlock with what was typed', async () => {
    await leaveAndReturn(await edit());

    await tap('Unlock');

    expect(await screen.findByDisplayValue(TYPED)).toBeOnTheScreen();
  });
});

test('a half-edited event outlives a link that selects another record', async () => {
  const { parent } = await createFamily();
  await addEvent(parent);
  const device = await openApp(parent);
  await tap(/^Museum trip/);
  await tap('Edit');
  await type('Note', TYPED);

  await act(() => device.appEvents.openLink('pencilled://today/cards'));

  expect(screen.getByDisplayValue(TYPED)).toBeOnTheScreen();
});
