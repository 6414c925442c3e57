import { expect, test } from 'vitest';

import { changesFrom, readWithOfflineReader, SWIMMING } from './steps';

test.each([
  ['No swimming from 16 February. Lessons resume on 18 February.', 'Swimming'],
  ['Swimming on 16 February is cancelled but carries on for the rest of term.', 'Swimming'],
  ['Swimming on 16 February is cancelled as the pool is shut from 3pm onwards.', 'Swimming'],
  ['Swimming has been postponed from 16 February until further notice.', 'Swimming'],
  ['С 16 февраля бассейн закрыт на два дня.', 'Бассейн'],
  ['Плавание 16 февраля отменяется, занятие можно отработать до конца четверти.', 'Плавание'],
])('"%s" cancels one lesson', async (text, title) => {
  const [cancellation] = await changesFrom(text, { events: [{ ...SWIMMING, title }] });

  expect(cancellation.dates).toEqual(['2027-02-16']);
});

test.each([
  ['Swimming on 16 February has moved to 6pm, with the pool open from 5.30pm onwards.', 'Swimming'],
  ['Swimming has moved from Tuesday to Friday 19 February.', 'Swimming'],
  ['Swimming has moved from Tuesday to Monday 15 February.', 'Swimming'],
  ['Плавание переносится со вторника на среду, 17 февраля.', 'Плавание'],
  ['Плавание переносится с 16 февраля на 17 февраля, впредь будем предупреждать.', 'Плавание'],
])('"%s" moves the lesson of 16 February', async (text, title) => {
  expect(await changesFrom(text, { events: [{ ...SWIMMING, title }] })).toMatchObject([
    { kind: 'moveEvent', before: { date: '2027-02-16' } },
  ]);
});

test.each([
  ['Swimming is cancelled from 16 February until further notice.', 'Swimming'],
  ['From 4 March, for two weeks only, swimming will start at 6pm instead of 5pm.', 'Swimming'],
  ['From 2 February swimming will start at 6pm instead of 5pm until half term.', 'Swimming'],
  ['Со 2 марта на две недели плавание переносится на 18:00.', 'Плавание'],
])('"%s" gives no last day, so each of its cards is flagged', async (text, title) => {
  const { cards } = await readWithOfflineReader(text, { events: [{ ...SWIMMING, title }] });

  expect(new Set(cards.map(({ remarks }) => remarks.flags.length))).toEqual(new Set([1]));
});
