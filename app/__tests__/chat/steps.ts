import { act, screen } from '@testing-library/react-native';
import axios from 'axios';

import { openSection, tap, type } from '../support/user';

export const LOCKED = 'Your private space is locked';

export async function say(text, field = 'Message') {
  await type(field, text);
  await tap('Send');
}

export async function unlock() {
  await tap('Unlock');
  await screen.findByRole('button', { name: 'Lock now' });
}

export async function openPrivateSpace() {
  await openSection('Private');
  await unlock();
}

export async function leaveAndReturn(device) {
  await act(() => device.appEvents.setAppState('background'));
  await act(() => device.appEvents.setAppState('active'));
}

afterEach(() => axios.interceptors.response.clear());

/** A slow network: the server's answers on a path are kept from the app until `release`. */
export function holdResponses(path) {
  const held = {};
  const released = new Promise((resolve) => (held.letThrough = resolve));
  const arrived = new Promise((resolve) => (held.noteArrival = resolve));
  axios.interceptors.response.use(async (response) => {
    if (response.config.url !== path) return response;
    held.noteArrival();
    await released;
    return response;
  });
  return { arrived, release: () => act(async () => held.letThrough()) };
}
