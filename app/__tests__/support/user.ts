/** What a person does to the screen. Each step waits for its control to be there. */
import { fireEvent, screen } from '@testing-library/react-native';

let timeStamp = 0;

/** `afterMs` is the time since the last press. */
export function press(element, { afterMs = 1000, pageY = 0 } = {}) {
  timeStamp += afterMs;
  fireEvent.press(element, { timeStamp, nativeEvent: { pageX: 0, pageY } });
}

export async function tap(name, role = 'button') {
  press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Picks a `YYYY-MM-DD` day or an `HH:MM` time. */
export async function pick(label, value) {
  await tap(label);
  await type(`Pick: ${label}`, value);
}

/** Opens a section from the bar or the rail, or through More. */
export async function openSection(name) {
  await screen.findByRole('tab', { name: 'Week' });
  if (screen.queryByRole('tab', { name })) return tap(name, 'tab');
  await tap('More', 'tab');
  await tap(new RegExp(`^${name}`));
}
