import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { signIn, wipePhone } from '@/stores/session-store';

import { pdfOf, photoOf, recording } from '../../../server/test/inbox/samples';
import { createDevice, openApp, restartApp } from '../support/app';
import { createFamily } from '../support/server';
import { tap } from '../support/user';
import { TRIP_LETTER } from './steps';

async function shareWithNoSignal(device, share) {
  await device.appEvents.setConnected(false);
  await device.shareSheet.share(share ?? { files: [await pdfOf(TRIP_LETTER)] });
  await screen.findByText(/will be sent when the connection is back/);
}

test('a share that starts the app opens its letter', async () => {
  const device = createDevice();
  await device.shareSheet.share({ text: TRIP_LETTER });

  await openApp((await createFamily()).parent, { device });

  expect(await screen.findByLabelText(/^Card: Trip/)).toBeOnTheScreen();
});

test('of several things shared at once only the photos are joined', async () => {
  const { driver } = await createFamily({ consent: false });
  const device = await openApp(driver);
  const files = [await photoOf('One'), await pdfOf('Two'), await photoOf('Three'), recording()];

  await device.shareSheet.share({ text: 'From the school gate', files });

  await waitFor(async () => {
    const { items } = await driver.get('/inbox');
    expect(items.map((item) => item.kind)).toEqual(['voice', 'pdf', 'photo', 'text']);
  });
});

test('a shared link is kept without being opened', async () => {
  const device = await openApp((await createFamily()).parent);

  await device.shareSheet.share({ text: 'https://school.example/news' });

  expect(await screen.findByText('Only a link')).toBeOnTheScreen();
});

test('a file over 20 MB is refused on the phone', async () => {
  const device = await openApp((await createFamily()).parent);
  await device.appEvents.setConnected(false);
  const content = new Uint8Array(20 * 1024 * 1024 + 1);

  await device.shareSheet.share({
    files: [{ name: 'a.pdf', mimeType: 'application/pdf', content }],
  });

  expect(await screen.findByText(/^This file is over 20 MB/)).toBeOnTheScreen();
});

test('a letter that could not be sent offers Retry', async () => {
  const device = await openApp((await createFamily()).parent);

  await shareWithNoSignal(device);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test("an unsent letter's words stay out of async-storage", async () => {
  const device = await openApp((await createFamily()).parent);

  await shareWithNoSignal(device, { text: TRIP_LETTER });

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('museum');
});

test.each([
  ['a PDF', undefined],
  ['text', { text: TRIP_LETTER }],
])('%s shared with no signal is sent after a restart', async (_, share) => {
  const device = await openApp((await createFamily()).parent);
  await shareWithNoSignal(device, share);

  await restartApp(device);
  await device.appEvents.setConnected(true);

  expect(await screen.findByLabelText(/^Card: Trip/)).toBeOnTheScreen();
});

test('deleting an unsent letter deletes its file', async () => {
  const device = await openApp((await createFamily()).parent);
  await shareWithNoSignal(device);

  await tap('Delete');
  await tap('Delete letter');

  await waitFor(() => expect(device.files.count()).toBe(0));
});

test('a letter shared while signed out is sent after signing in', async () => {
  const device = await openApp();
  await device.shareSheet.share({ text: TRIP_LETTER });

  await signIn((await createFamily()).parent.credentials);

  expect(await screen.findByLabelText(/^Card: Trip/)).toBeOnTheScreen();
});

test('signing out erases an unsent letter', async () => {
  const device = await openApp((await createFamily()).parent);
  await shareWithNoSignal(device);

  await wipePhone();

  expect(device.files.count()).toBe(0);
});
