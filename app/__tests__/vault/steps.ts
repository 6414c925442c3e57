import { act, screen } from '@testing-library/react-native';

import { openApp } from '../support/app';
import { openSection, tap } from '../support/user';

export async function openVault(parent, options = {}) {
  const device = await openApp(parent, options);
  await openSection('Documents');
  await tap('Unlock');
  await screen.findByRole('button', { name: 'Add a document' });
  return device;
}

export async function leaveAndReturn(device) {
  await act(() => device.appEvents.setAppState('background'));
  await act(() => device.appEvents.setAppState('active'));
}
