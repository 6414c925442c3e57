import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { loadCachedSnapshot } from '@/services/snapshot-cache';

import { GOGGLES } from '../../../server/test/chat/steps';
import { DENTIST } from '../../../server/test/family/steps';
import { createDevice, openApp } from '../support/app';
import { createFamily } from '../support/server';
import FIRST_RELEASE_OUTBOX from './first-release-outbox.json';
import FIRST_RELEASE_SNAPSHOT from './first-release-snapshot.json';

function storeFirstReleaseSnapshot() {
  return AsyncStorage.multiSet([
    ['snapshot.index', JSON.stringify({ stamp: 'stamp', partKeys: ['snapshot.0'] })],
    ['snapshot.0', `stamp${JSON.stringify(FIRST_RELEASE_SNAPSHOT)}`],
  ]);
}

test('a snapshot cached by the first release opens whole', async () => {
  await storeFirstReleaseSnapshot();

  expect(await loadCachedSnapshot()).toMatchObject(FIRST_RELEASE_SNAPSHOT);
});

test("with no signal, the app opens on the first release's snapshot", async () => {
  const { parent } = await createFamily();
  const credentials = { ...parent.credentials, loginId: FIRST_RELEASE_SNAPSHOT.loginId };
  const device = createDevice();
  await device.appEvents.setConnected(false);
  await storeFirstReleaseSnapshot();

  await openApp({ credentials }, { device });

  expect(await screen.findByText('Take goggles')).toBeOnTheScreen();
});

test.each([
  ['saveReminder', 'reminders', GOGGLES, [{ text: 'Pay for the trip', done: true }]],
  ['deleteReminder', 'reminders', GOGGLES, []],
  ['saveContact', 'contacts', DENTIST, [{ name: 'School office' }]],
  ['deleteContact', 'contacts', DENTIST, []],
])('a %s queued by the first release still applies', async (kind, list, saved, expected) => {
  const { parent } = await createFamily();
  const [key, entry] = Object.entries(FIRST_RELEASE_OUTBOX).find(
    ([, { write }]) => write.kind === kind,
  );
  await parent.put(`/${list}/${entry.write.id}`, saved);
  await AsyncStorage.setItem(
    key,
    JSON.stringify({ ...entry, loginId: parent.credentials.loginId }),
  );

  await openApp(parent);

  await waitFor(async () => expect((await parent.snapshot())[list]).toMatchObject(expected));
});
