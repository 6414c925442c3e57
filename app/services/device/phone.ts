import type { Language } from '@pencilled/core/fields';
import { MAX_NAME_CHARACTERS } from '@pencilled/core/limits';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export interface Phone {
  /** Shown in the list of a login's devices. */
  name(): string;
  language(): Language;
  timeZone(): string;
  now(): Date;
  randomId(): string;
}

export const phone: Phone = {
  name: () => (Constants.deviceName?.trim() || Platform.OS).slice(0, MAX_NAME_CHARACTERS),
  language: () => (getLocales()[0].languageCode === 'ru' ? 'ru' : 'en'),
  // Not from Intl, whose polyfill always answers UTC.
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  now: () => new Date(),
  randomId: randomUUID,
};
