import { eventWith } from '@pencilled/core/events';

import { hourScaleFor, layOutDay } from '@/utils/day-layout';
import { withDate, withoutFormerMembers, withStartTime } from '@/utils/event-form';
import { weekTitle } from '@/utils/weeks';

const SCALE = { firstHour: 8, lastHour: 19, hourHeight: 60 };
const ROOM = { maxLanes: 2, maxBlocks: 4 };

function lesson(known = {}) {
  return eventWith({ title: 'Lesson', date: '2027-01-07', ...known });
}

function timed(...hours) {
  return hours.map((each) => {
    const [startTime, endTime] = each.split('–');
    return { event: lesson({ startTime, endTime }), date: '2027-01-07', lastDate: '2027-01-07' };
  });
}

test('overlapping events stand side by side', () => {
  expect(
    layOutDay(timed('09:00–12:00', '09:00–10:00', '10:00–11:00', '12:00–13:00'), SCALE, ROOM),
  ).toMatchObject([
    { top: 60, bottom: 240, lane: 0, laneCount: 2 },
    { top: 60, bottom: 120, lane: 1, laneCount: 2 },
    { top: 120, bottom: 180, lane: 1, laneCount: 2 },
    { top: 240, bottom: 300, lane: 0, laneCount: 1 },
  ]);
});

test('a short event pushes the next one down to stay tappable', () => {
  expect(layOutDay(timed('08:00–08:10', '08:15–10:00'), SCALE, ROOM)).toMatchObject([
    { top: 0, bottom: 44 },
    { top: 44, bottom: 120 },
  ]);
});

test('a very full day is drawn as its morning, afternoon and evening', () => {
  const blocks = layOutDay(
    timed('08:00', '11:00', '12:00', '14:00', '16:00', '17:00'),
    SCALE,
    ROOM,
  );

  expect(blocks.map(({ occurrences }) => occurrences.length)).toEqual([2, 3, 1]);
});

test('the hour scale stretches to the earliest start and the latest end', () => {
  expect(hourScaleFor(timed('06:30–07:00', '23:30'), 60)).toMatchObject({
    firstHour: 6,
    lastHour: 24,
  });
});

test.each([
  ['2027-01-04', 'ru', 12, '4–10 января'],
  ['2027-02-22', 'ru', 12, '22–28 фев.'],
  ['2026-12-28', 'ru', 12, '28.12–3.01'],
  ['2026-12-28', 'en', 40, '28 December – 3 January'],
  ['2028-05-01', 'en', 14, '1–7 May 2028'],
])(
  'the week of %s in %s, with room for %d characters, is "%s"',
  (monday, language, maxCharacters, title) => {
    expect(weekTitle(monday, { today: '2027-01-07', language, maxCharacters })).toBe(title);
  },
);

test('a new date takes the last day along', () => {
  expect(withDate(lesson({ endDate: '2027-01-09' }), '2027-01-30').endDate).toBe('2027-02-01');
});

test.each([
  ['FREQ=WEEKLY;BYDAY=TH', 'FREQ=WEEKLY;BYDAY=FR'],
  ['FREQ=WEEKLY;BYDAY=TU,TH', 'FREQ=WEEKLY;BYDAY=TU,TH'],
])('%s, started on a Friday instead, is %s', (rrule, changed) => {
  expect(withDate(lesson({ rrule }), '2027-01-08').rrule).toBe(changed);
});

test('a new start drops an end that would pass midnight', () => {
  expect(
    withStartTime(lesson({ startTime: '10:00', endTime: '12:00' }), '23:00').endTime,
  ).toBeNull();
});

test('the form leaves out those who have left the household', () => {
  const event = lesson({ childIds: ['masha', 'gone'], takerId: 'gone too' });

  expect(withoutFormerMembers(event, [{ id: 'masha', role: 'child' }])).toMatchObject({
    childIds: ['masha'],
    takerId: null,
  });
});
