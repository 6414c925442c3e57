import { addDays } from '@pencilled/core/days';
import fc from 'fast-check';

import { planMirror } from '@/utils/calendar-entries';
import { changedDays } from '@/utils/changed-days';

import { savedEvent } from '../sync/samples';

const WINDOW = { from: '2026-12-07', to: '2027-03-07' };
const NOTHING = { toAdd: [], toRemove: [] };

const anyEvents = fc
  .array(
    fc.record({
      title: fc.constantFrom('Swimming', 'Плавание'),
      date: fc.nat(150).map((days) => addDays('2026-11-01', days)),
      extraDays: fc.constantFrom(0, 0, 3, 60),
      startTime: fc.constantFrom(null, '09:00', '17:00'),
      rrule: fc.constantFrom(null, null, 'FREQ=WEEKLY;BYDAY=TU,TH'),
    }),
  )
  .map((all) =>
    all.map(({ extraDays, ...known }, index) =>
      savedEvent(index, { ...known, endDate: extraDays ? addDays(known.date, extraDays) : null }),
    ),
  );

function snapshotOf(events, known = {}) {
  return {
    events,
    window: WINDOW,
    members: [],
    household: { timeZone: 'Europe/London' },
    ...known,
  };
}

function mirror(snapshot, held = []) {
  const { toAdd, toRemove } = planMirror(snapshot, held);
  return [...held.filter((entry) => !toRemove.includes(entry)), ...toAdd];
}

function described(entries) {
  return entries.map((entry) => JSON.stringify(entry)).sort();
}

test('whatever the calendar held, a second run writes nothing', () => {
  const property = fc.property(anyEvents, anyEvents, (earlier, events) => {
    const held = mirror(snapshotOf(events), mirror(snapshotOf(earlier)));

    expect(planMirror(snapshotOf(events), held)).toEqual(NOTHING);
  });

  fc.assert(property, { seed: 7 });
});

test('whatever the calendar held, it ends as a new one would', () => {
  const property = fc.property(anyEvents, anyEvents, (earlier, events) => {
    const held = mirror(snapshotOf(events), mirror(snapshotOf(earlier)));

    expect(described(held)).toEqual(described(mirror(snapshotOf(events))));
  });

  fc.assert(property, { seed: 7 });
});

test('a run over only the changed days ends as a whole run would', () => {
  const few = anyEvents.map((events) => events.slice(0, events.length % 3));
  const property = fc.property(anyEvents, few, few, (others, replaced, replacements) => {
    const kept = others.slice(2);
    const before = snapshotOf([...replaced, ...kept]);
    const after = { ...before, events: [...replacements, ...kept] };

    const window = changedDays(before, after);
    const held = window ? mirror({ ...after, window }, mirror(before)) : mirror(before);

    expect(described(held)).toEqual(described(mirror(after)));
  });

  fc.assert(property, { seed: 7 });
});

test('one new event has only its own day compared', () => {
  const before = snapshotOf([savedEvent(1)]);
  const after = { ...before, events: [...before.events, savedEvent(2, { date: '2027-02-01' })] };

  expect(changedDays(before, after)).toEqual({ from: '2027-02-01', to: '2027-02-01' });
});

test.each([{ members: [{ displayName: 'Maria' }] }, { household: { timeZone: 'Asia/Dubai' } }])(
  'a change to %j has the whole window compared',
  (change) => {
    const before = snapshotOf([savedEvent(1)]);

    expect(changedDays(before, { ...before, ...change })).toEqual(WINDOW);
  },
);

test('the passing of time deletes nothing', () => {
  const held = mirror(snapshotOf([savedEvent(1, { date: '2026-12-10' })]));
  const later = snapshotOf([], { window: { from: '2027-01-07', to: '2027-04-07' } });

  expect(planMirror(later, held)).toEqual(NOTHING);
});

test('an entry that was added by hand is left alone', () => {
  const own = { id: '1', title: 'Haircut', place: '', notes: '' };

  expect(planMirror(snapshotOf([]), [own])).toEqual(NOTHING);
});

test('an entry that two phones both wrote to one cloud calendar is made single', () => {
  const snapshot = snapshotOf([savedEvent(1)]);

  expect(mirror(snapshot, [...mirror(snapshot), ...mirror(snapshot)])).toHaveLength(1);
});

test("a new time zone for the household rewrites an entry's times", () => {
  const events = [savedEvent(1, { startTime: '09:00' })];
  const moved = snapshotOf(events, { household: { timeZone: 'Asia/Dubai' } });

  expect(mirror(moved, mirror(snapshotOf(events)))).toMatchObject([{ timeZone: 'Asia/Dubai' }]);
});

test('an entry holds neither a source phrase nor a note', () => {
  const event = savedEvent(1, { sourcePhrase: 'Secret words', note: 'Secret note' });

  expect(JSON.stringify(mirror(snapshotOf([event])))).not.toContain('Secret');
});
