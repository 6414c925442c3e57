import { ERROR_STATUS } from '@pencilled/core/errors';

import { en } from '@/locales/en';
import { ru } from '@/locales/ru';

const PLURAL_FORM = /_(one|few|many|other)$/;

function keysOf(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : keysOf(value, `${prefix}${key}.`),
  );
}

function messagesOf(texts) {
  return [...new Set(keysOf(texts).map((key) => key.replace(PLURAL_FORM, '')))].sort();
}

test('both languages have the same messages', () => {
  expect(messagesOf(ru)).toEqual(messagesOf(en));
});

test('every plural has its three Russian forms', () => {
  const needed = keysOf(en)
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) => ['_one', '_few', '_many'].map((form) => key.replace(PLURAL_FORM, form)));

  expect(needed.filter((key) => !keysOf(ru).includes(key))).toEqual([]);
});

test("each of the server's error codes has a message", () => {
  expect(Object.keys(ERROR_STATUS).filter((code) => !(code in en.errors))).toEqual([]);
});
