import { parseSnapshot } from '@/utils/parse-snapshot';

import { createFamily } from '../support/server';
import { savedEvent } from './samples';

/** What the phone knew, and what it makes of a later answer that holds these events. */
async function syncTo(events) {
  const { parent } = await createFamily();
  const sent = await parent.snapshot();
  const known = parseSnapshot({ ...sent, events: [savedEvent(1), savedEvent(2)] }, undefined);
  return { known, fresh: parseSnapshot({ ...sent, events }, known) };
}

test('an unchanged event keeps its identity when another is added before it', async () => {
  const { known, fresh } = await syncTo([savedEvent(3), savedEvent(1), savedEvent(2)]);

  expect(fresh.events[1]).toBe(known.events[0]);
});

test('an unchanged list of events keeps its identity', async () => {
  const { known, fresh } = await syncTo([savedEvent(1), savedEvent(2)]);

  expect(fresh.events).toBe(known.events);
});

test.each(['members', 'household', 'window'])(
  'a change to the events leaves the identity of %s',
  async (part) => {
    const { known, fresh } = await syncTo([]);

    expect(fresh[part]).toBe(known[part]);
  },
);

test('an event that changed under the same version is taken as it came', async () => {
  const { fresh } = await syncTo([savedEvent(1, { sourcePhrase: 'Trip on Thursday' })]);

  expect(fresh.events).toMatchObject([{ sourcePhrase: 'Trip on Thursday' }]);
});

test('a known event that comes back malformed is refused', async () => {
  await expect(syncTo([savedEvent(1, { date: 'soon' })])).rejects.toThrow('date');
});
