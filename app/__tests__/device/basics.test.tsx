import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as Keychain from 'expo-secure-store';
import { Platform } from 'react-native';

import { createAppEvents } from '@/services/device/app-events';
import { SystemDatePicker } from '@/services/device/date-picker';
import { phone } from '@/services/device/phone';
import { secureStore } from '@/services/device/secure-store';
import { system } from '@/services/device/system';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.pencilled' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { APPLICATION_DETAILS_SETTINGS: 'android.settings.APPLICATION_DETAILS_SETTINGS' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: jest.fn(),
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(),
}));

const appEvents = createAppEvents('https://pencilled.example');

test.each([
  ['ru', 'ru'],
  ['de', 'en'],
  [null, 'en'],
])('a phone set to %s gets the interface in %s', (languageCode, expected) => {
  getLocales.mockReturnValue([{ languageCode }]);

  expect(phone.language()).toBe(expected);
});

test("the phone's zone comes from the system", () => {
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Dubai' }]);

  expect(phone.timeZone()).toBe('Asia/Dubai');
});

test('the connection is probed at our own server', () => {
  appEvents.onConnection(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://pencilled.example/health',
  );
});

test('a connection that is not yet known counts as there', () => {
  const listener = jest.fn();
  appEvents.onConnection(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: null });

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a second listener to the connection does not drop the first', () => {
  appEvents.onConnection(jest.fn());
  appEvents.onConnection(jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
});

test('a link is not heard again when the screens return', () => {
  const listener = jest.fn();
  Linking.getLinkingURL.mockReturnValue('pencilled://week');
  appEvents.onLink(jest.fn());

  appEvents.onLink(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('the link that started the app is heard', () => {
  const listener = jest.fn();
  Linking.getLinkingURL.mockReturnValue('pencilled://inbox');

  appEvents.onLink(listener);

  expect(listener).toHaveBeenCalledWith('pencilled://inbox');
});

test.each([
  ['+7 (916) 555-01-23', 'tel:+79165550123'],
  ['+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['020 7946 0123 ext. 12', 'tel:02079460123,12'],
  ['020 7946 0123,12', 'tel:02079460123,12'],
  ['8 495 555-01-23, доб. 7', 'tel:84955550123,7'],
])('%s is dialled as %s', async (written, url) => {
  await system.dial(written);

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test("system settings open on the app's own page", async () => {
  await system.openSettings();

  expect([...Linking.openSettings.mock.calls, ...startActivityAsync.mock.calls]).toEqual([
    Platform.select({
      ios: [],
      android: ['android.settings.APPLICATION_DETAILS_SETTINGS', { data: 'package:app.pencilled' }],
    }),
  ]);
});

test('a secret is never copied to another phone', async () => {
  await secureStore.write('credentials', 'secret');

  expect(Keychain.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'this device only',
  });
});

test.each([
  ['date', '2027-01-07', '2027-05-14'],
  ['time', '09:00', '23:30'],
])('a picked %s is what the picker showed', (mode, value, expected) => {
  const onChange = jest.fn();
  const words = { label: 'Pick', doneLabel: 'Done', language: 'en', scheme: 'light' };
  render(<SystemDatePicker {...words} {...{ mode, value, onChange }} onClose={jest.fn()} />);

  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 4, 14, 23, 30)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([[expected]]);
});
