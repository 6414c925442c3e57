import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';

import { App } from '@/App';

import { createStandIns } from '../../../dev/app/stand-ins/stand-ins';
import { TEST_START } from '../../../dev/server/testing/test-start';
import { server } from './server';

export const NARROW = { width: 390, height: 844 };
export const WIDE = { width: 1366, height: 1024 };

beforeEach(() => AsyncStorage.clear());

function TypedDatePicker({ label, onChange, onClose }) {
  function pick(value) {
    onClose();
    onChange(value);
  }
  return <TextInput aria-label={label} onChangeText={pick} />;
}

export function resize(size) {
  const window = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));
}

/** A phone made of stand-ins. Make one first to set it up before the app starts. */
export function createDevice({
  language = 'en',
  timeZone = 'Europe/London',
  now = TEST_START,
} = {}) {
  return createStandIns({
    apiUrl: server.apiUrl,
    DatePicker: TypedDatePicker,
    phone: {
      name: () => 'Test phone',
      language: () => language,
      timeZone: () => timeZone,
      now: () => new Date(now),
      randomId: randomUUID,
    },
  });
}

async function launch(device) {
  render(<App services={device} />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
}

/** Starts the whole app as a person, or signed out when given none, and returns its device. */
export async function openApp(person = undefined, { size = NARROW, device = createDevice() } = {}) {
  resize(size);
  if (person) await device.secureStore.write('credentials', JSON.stringify(person.credentials));
  await launch(device);
  return device;
}

/** Closes the app and opens it again. Only what the device stored is kept. */
export async function restartApp(device) {
  screen.unmount();
  await launch(device);
}
