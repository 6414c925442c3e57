import { addDays } from '@pencilled/core/days';
import fc from 'fast-check';

import { planMirror } from '@/utils/calendar-entries';

import { savedEvent } from '../sync/samples';

const WINDOW = { from: '2026-12-07', to: '2027-03-07' };
const NOTHING = { toAdd: [], toRemove: [] };

const anyEvents = fc
  .array(
    fc.record({
      title: fc.constantFrom('Swimming', 'Плавание'),
      date: fc.nat(150).map((days) => addDays('2026-11-01', days)),
      startTime: fc.constantFrom(null, '09:00', '17:00'),
      rrule: fc.constantFrom(null, null, 'FREQ=WEEKLY;BYDAY=TU,TH'),
    }),
  )
  .map((all) => all.map((known, index) => savedEvent(index, known)));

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

test('whatever the calendar held, a second run writes nothing', () => {
  const property = fc.property(anyEvents, anyEvents, (earlier, events) => {
    const held = mirror(snapshotOf(events), mirror(snapshotOf(earlier)));

    expect(planMirror(snapshotOf(events), held)).toEqual(NOTHING);
  });

  fc.assert(property, { seed: 7 });
});

test('whatever the calendar held, it ends as a new one would', () => {
  const described = (entries) => entries.map((entry) => JSON.stringify(entry)).sort();
  const property = fc.property(anyEvents, anyEvents, (earlier, events) => {
    const held = mirror(snapshotOf(events), mirror(snapshotOf(earlier)));

    expect(described(held)).toEqual(described(mirror(snapshotOf(events))));
  });

  fc.assert(property, { seed: 7 });
});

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
