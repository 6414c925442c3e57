import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from '@pencilled/core/days';

import { provideServices } from '@/services/device/services';
import { loadEntries, removeEntries } from '@/services/outbox-entries';
import { cacheSnapshot, loadCachedSnapshot } from '@/services/snapshot-cache';

import { createDevice } from '../support/app';
import { createFamily } from '../support/server';
import FIRST_RELEASE_OUTBOX from './first-release-outbox.json';
import { savedEvent } from './samples';

beforeEach(() => provideServices(createDevice()));

function storeFirstReleaseOutbox() {
  return AsyncStorage.multiSet(
    Object.entries(FIRST_RELEASE_OUTBOX).map(([key, entry]) => [key, JSON.stringify(entry)]),
  );
}

/** A snapshot with an event for each day in turn. */
async function cachedWith(count, note = '') {
  const { parent } = await createFamily();
  const events = Array.from({ length: count }, (_, index) =>
    savedEvent(index, { date: addDays('2027-01-07', index % 390), note }),
  );
  const cached = {
    loginId: 'login',
    tag: 'tag',
    snapshot: { ...(await parent.snapshot()), events },
  };
  await cacheSnapshot(cached);
  return cached;
}

async function storedSizes() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.map(([, value]) => Buffer.byteLength(value));
}

test('an outbox stored by the first release opens whole', async () => {
  await storeFirstReleaseOutbox();

  expect((await loadEntries()).entries).toEqual(Object.values(FIRST_RELEASE_OUTBOX));
});

test('an entry that cannot be read harms no other', async () => {
  await storeFirstReleaseOutbox();
  await AsyncStorage.setItem('outbox.2', '{"position":2,"wri');

  const { entries } = await loadEntries();

  expect(entries.map(({ position }) => position)).toEqual([1, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13]);
});

test('an entry that cannot be read keeps its place in storage', async () => {
  await storeFirstReleaseOutbox();
  await AsyncStorage.setItem('outbox.40', 'from a later release');

  await removeEntries((await loadEntries()).entries);

  expect(await loadEntries()).toEqual({ entries: [], lastPosition: 40 });
});

test('a snapshot of 5,000 events is cached whole', async () => {
  const cached = await cachedWith(5_000, 'Взять форму 🏊');

  expect(await loadCachedSnapshot()).toEqual(cached);
});

test("a huge snapshot is cached well within Android's limits", async () => {
  await cachedWith(2_000, 'я'.repeat(2_000));

  const sizes = await storedSizes();

  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(3_100_000);
});

test('a snapshot that is cut to fit claims only the days that it keeps', async () => {
  await cachedWith(2_000, 'я'.repeat(2_000));

  const { snapshot, tag } = await loadCachedSnapshot();

  expect(snapshot.window).toEqual({ from: '2026-12-31', to: '2027-04-16' });
  expect(tag).toBeUndefined();
});

test('a smaller snapshot leaves no part of a larger one behind', async () => {
  await cachedWith(2_000);

  await cachedWith(1);

  expect(await storedSizes()).toHaveLength(2);
});

test('parts of two saves are never read as one snapshot', async () => {
  const cached = await cachedWith(2_000);
  const oldPart = await AsyncStorage.getItem('snapshot.1');
  await cacheSnapshot(cached);

  await AsyncStorage.setItem('snapshot.1', oldPart);

  expect(await loadCachedSnapshot()).toBeUndefined();
});
