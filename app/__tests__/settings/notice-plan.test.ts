import { planNotices } from '@/utils/notice-plan';

const NOW = Date.parse('2027-01-07T09:00:00Z');
const MINUTE = 60_000;

function notice(key, minutesAhead, body = '') {
  return {
    key,
    at: new Date(NOW + minutesAhead * MINUTE).toISOString(),
    title: '',
    body,
    link: '',
  };
}

/** A phone that has been handed these notices. */
function phoneWith(...scheduled) {
  const showTimes = Object.fromEntries(scheduled.map(({ key, at }) => [key, Date.parse(at)]));
  return { now: NOW, scheduled, showTimes };
}

test('only the nearest 64 notices are scheduled', () => {
  const furthestFirst = Array.from({ length: 70 }, (_, index) =>
    notice(`in ${70 - index}`, 70 - index),
  );

  const { schedule } = planNotices(furthestFirst, phoneWith());

  expect([schedule.length, schedule.at(-1).key]).toEqual([64, 'in 64']);
});

test('a second run with the same notices does nothing', () => {
  const brief = notice('brief', 60);

  expect(planNotices([brief], phoneWith(brief))).toMatchObject({
    cancel: [],
    show: [],
    schedule: [],
  });
});

test('a notice that the system has lost is scheduled again', () => {
  const brief = notice('brief', 60);

  expect(planNotices([brief], { ...phoneWith(brief), scheduled: [] }).schedule).toEqual([brief]);
});

test('a key that has shown is not scheduled for a later time', () => {
  const phone = { ...phoneWith(notice('brief', -90)), scheduled: [] };

  expect(planNotices([notice('brief', 210)], phone).schedule).toEqual([]);
});

test('a notice that comes due before its scheduled time shows in place of it', () => {
  const sent = notice('brief', 0);

  expect(planNotices([sent], phoneWith(notice('brief', 180)))).toMatchObject({
    cancel: ['brief'],
    show: [sent],
  });
});

test('a notice that Android is late in showing is left to it', () => {
  const brief = notice('brief', -2);

  expect(planNotices([brief], phoneWith(brief))).toMatchObject({ cancel: [], show: [] });
});

test('a cancelled key does not count as shown', () => {
  expect(planNotices([], phoneWith(notice('brief', 60))).keptTimes).toEqual({});
});

test('after a start, a notice that the system still lists is scheduled again', () => {
  const brief = notice('brief', 60);
  const phone = { ...phoneWith(brief), hasJustStarted: true };

  expect(planNotices([brief], phone).schedule).toEqual([brief]);
});

test('after a start, a notice whose alarm never rang shows', () => {
  const brief = notice('brief', -30);
  const phone = { ...phoneWith(brief), hasJustStarted: true };

  expect(planNotices([brief], phone)).toMatchObject({ cancel: ['brief'], show: [brief] });
});

test('after a start, a notice that has shown does not show again', () => {
  const brief = notice('brief', -30);
  const phone = { ...phoneWith(brief), scheduled: [], hasJustStarted: true };

  expect(planNotices([brief], phone).show).toEqual([]);
});
