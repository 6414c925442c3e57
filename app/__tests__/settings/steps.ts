import { fireEvent, screen } from '@testing-library/react-native';

import { openSection, tap } from '../support/user';

export async function openTopic(title) {
  await openSection('Settings');
  await tap(new RegExp(`^${title}`));
}

/** By label, since the testing library does not know Android's switch by its role. */
export async function flip(name, value) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

export async function scheduledKeys(device) {
  return (await device.notifications.scheduled()).map(({ key }) => key);
}

export function shownTitles(device) {
  return device.notifications.shown.map(({ title }) => title);
}
