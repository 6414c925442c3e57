import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { loadCachedSnapshot } from '@/services/snapshot-cache';

import { createDevice, openApp } from '../support/app';
import { createFamily } from '../support/server';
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
