import { fireEvent, screen } from '@testing-library/react-native';

import { openSection, tap } from '../support/user';

export async function openTopic(title) {
  await openSection('Settings');
  await tap(new RegExp(`^${title}`));
}

export async function flip(name, value) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

export async function scheduledKeys(device) {
  return (await device.notifications.scheduled()).map(({ key }) => key);
}

export function shownTitles(device) {
  return device.notifications.shown.map(({ title }) => title);
}
