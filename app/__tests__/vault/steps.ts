import { act, screen } from '@testing-library/react-native';

import { fileDocument } from '../../../server/test/vault/steps';
import { openApp } from '../support/app';
import { createFamily } from '../support/server';
import { openSection, tap } from '../support/user';

export async function openVault(parent, options = {}) {
  const device = await openApp(parent, options);
  await openSection('Documents');
  await tap('Unlock');
  await screen.findByRole('button', { name: 'Add a document' });
  return device;
}

export async function openPassport(known = {}) {
  const { parent, otherParent, sibling } = await createFamily();
  const id = await fileDocument(parent, sibling, known);
  const device = await openVault(parent);
  await tap(/^Passport/);
  await screen.findByRole('button', { name: 'Show the number' });
  return { parent, otherParent, sibling, device, id };
}

export async function leaveAndReturn(device) {
  await act(() => device.appEvents.setAppState('background'));
  await act(() => device.appEvents.setAppState('active'));
}
