import { expect, test } from 'vitest';

import { findNamed } from '../../src/reading/people/names';
import { cardFor, childWith } from './steps';

function isNamed(displayName, text) {
  return findNamed(text, [childWith({ displayName })]).length === 1;
}

function concernsOf(className, text) {
  const members = [childWith({ displayName: 'Nina', classes: [className] })];
  return cardFor(`${text}: trip on 14 May`, {}, { members }).remarks.concerns;
}

function childrenOf(text, finding = {}) {
  return cardFor(text, { quote: '14 May', ...finding }).change.event.childIds;
}

test.each([
  ['Masha Orlova', 'MASHA’S party'],
  ['Маша', 'для Маши'],
  ['Маша', 'с Машенькой'],
  ['Артём', 'передайте Артему'],
  ['Андрей', 'у Андрея'],
  ['Лев', 'для Льва'],
  ['Павел', 'с Павлом'],
  ['Will', 'Will has a match'],
  ['June', 'June has a match on 3 June'],
])('%s is named in "%s"', (name, text) => {
  expect(isNamed(name, text)).toBe(true);
});

test.each([
  ['Leo', 'Leonard has a match'],
  ['Маша', 'машина у ворот'],
  ['Мария', 'спросите Марию Ивановну'],
  ['Марта', 'концерт 5 марта'],
  ['June', 'the fair is on June 3'],
  ['Will', 'WE WILL WALK THERE'],
  ['May', 'children may bring a toy'],
])('%s is not named in "%s"', (name, text) => {
  expect(isNamed(name, text)).toBe(false);
});

test.each([
  ['Year 3', 'Years 3–6'],
  ['Year 4', 'Years 3–6'],
  ['Year 4', 'Y3/4'],
  ['Year 4', 'KS2'],
  ['Y4', 'Year Four'],
  ['Grade 2', 'Second graders'],
  ['Kindergarten', 'Grades K-2'],
  ['Owls', 'Owls class'],
  ['5Б', '5 «Б»'],
  ['5 б', '5Б'],
  ['5Б', '5–7 классы'],
  ['5Б', 'Пятиклассники'],
])('a child in %s is meant by "%s"', (className, text) => {
  expect(concernsOf(className, text)).toBe('ourChildren');
});

test.each([
  ['Year 3', 'Years 4 and 5'],
  ['Year 1', 'Year 11'],
  ['Year 3', 'Reception'],
  ['5Б', '5А'],
  ['5Б', '1–4 классы'],
])('a child in %s is not meant by "%s"', (className, text) => {
  expect(concernsOf(className, text)).toBe('otherClasses');
});

test("no class is folded away while a child's own is unknown", () => {
  const members = [childWith({ displayName: 'Nina' })];

  expect(cardFor('Year 4 trip on 14 May', {}, { members }).remarks.concerns).toBe('everyone');
});

test.each([
  ['a greeting', 'Dear Year 3 families,\n\nThe quiz is on 2 May.\n\nThe trip is on 14 May.'],
  ['a heading', 'Year 6\nThe quiz is on 2 May.\n\nYear 3\nThe trip is on 14 May.'],
  ['the sentence before', 'Year 3 have a trip on 21 May. Please pay by 14 May.'],
])('%s says whom a date is for', (_, text) => {
  expect(childrenOf(text)).toEqual(['Masha']);
});

test("one paragraph's class does not cover the next", () => {
  expect(childrenOf('Year 3 have a quiz on 2 May.\n\nThe fair is on 14 May.')).toEqual([]);
});

test("a message's author is not its subject", () => {
  expect(childrenOf('[05/01/2027, 18:02] Leo: The fair is on 14 May')).toEqual([]);
});

test('a child whom only the model names is not matched', () => {
  expect(childrenOf('The fair is on 14 May', { who: ['Masha'] })).toEqual([]);
});

test('«3-и классы» holds a child in the third year', () => {
  expect(cardFor('14 мая — 3-и классы: экскурсия', {}).change.event.childIds).toEqual(['Masha']);
});

test.each([
  ['Тема: экскурсия 14 мая', []],
  ['Тема собрания 14 мая — летний лагерь', []],
  ['14 мая сочинение на тему весны', []],
  ['Тёма: экскурсия 14 мая', ['Тёма']],
  ['Тема едет на экскурсию 14 мая', ['Тёма']],
])('in a family with a Тёма, "%s" is for %j', (text, childIds) => {
  const members = [childWith({ displayName: 'Тёма' })];

  expect(cardFor(text, {}, { members }).change.event.childIds).toEqual(childIds);
});
