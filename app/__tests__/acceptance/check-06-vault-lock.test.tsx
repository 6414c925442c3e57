import { screen } from '@testing-library/react-native';

import { fileDocument } from '../../../server/test/vault/steps';
import { NARROW, WIDE } from '../support/app';
import { createFamily } from '../support/server';
import { tap } from '../support/user';
import { leaveAndReturn, openVault } from '../vault/steps';

async function openPassport(size = NARROW) {
  const { parent, sibling } = await createFamily();
  await fileDocument(parent, sibling);
  const device = await openVault(parent, { size });
  await tap(/^Passport/);
  await tap('Show the number');
  await screen.findByText('533812476');
  return device;
}

test('an open document gives way to the unlock prompt after the background', async () => {
  const device = await openPassport();

  await leaveAndReturn(device);

  expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

test('the lock hides both pages of a wide screen', async () => {
  const device = await openPassport(WIDE);

  await leaveAndReturn(device);

  await screen.findByText('The vault is locked');
  expect(screen.queryAllByText(/533812476|Utopia/, { includeHiddenElements: true })).toEqual([]);
});

test('unlocking returns to the same document with its number masked again', async () => {
  const device = await openPassport();
  await leaveAndReturn(device);

  await tap('Unlock');

  expect(await screen.findByRole('button', { name: 'Show the number' })).toBeOnTheScreen();
});
