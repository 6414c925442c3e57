import { expect, test } from 'vitest';

import { whensIn } from './steps';

test.each([
  ['Term dates 2027/28\nHalf term: 14–18 February', '2028-02-14..2028-02-18'],
  ['Каникулы в 2027–2028 учебном году\nЛетние: с 27 мая по 31 августа', '2028-05-27..2028-08-31'],
  ['Term dates 2026/27\nINSET: 2 November\nINSET: 22 February', '2027-02-22'],
])("a school year's calendar takes its years from its title: %j", (text, when) => {
  expect(whensIn(text)).toEqual([when]);
});

test('a school year that is only spoken of dates nothing', () => {
  const text = 'Term dates for 2027/28 are online.\n\nThe disco is on 12 February.';

  expect(whensIn(text)).toEqual(['2027-02-12']);
});

test("an issue's number does not start a span", () => {
  const text = 'Issue 5 – Thursday 7 January 2027\n\nThe disco is on 12 February.';

  expect(whensIn(text)).toEqual(['2027-02-12']);
});

test.each([
  ['Week beginning 17 May\nMonday - Fair\nFriday - Disco', ['2027-05-17', '2027-05-21']],
  ['W/c 4 January\nFriday - Disco', ['2027-01-08']],
  ['Неделя книги (17–21 мая)\nСреда — викторина', ['2027-05-17..2027-05-21', '2027-05-19']],
])('weekdays under a week are of that week: %j', (text, whens) => {
  expect(whensIn(text)).toEqual(whens);
});
