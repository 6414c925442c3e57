import { MAX_FILE_BYTES } from '@pencilled/core/limits';
import { screen, waitFor } from '@testing-library/react-native';

import { PASSPORT_TEXT, SMALL_PHOTO } from '../../../server/test/vault/samples';
import { documentsOf } from '../../../server/test/vault/steps';
import { restartApp } from '../support/app';
import { createFamily, server } from '../support/server';
import { pick, tap, type } from '../support/user';
import { leaveAndReturn, openVault } from './steps';

async function startAdding({ seen = { answer: PASSPORT_TEXT }, ...options } = {}) {
  const family = await createFamily(options);
  await server.controls.scriptModel('transcribePicture', seen);
  const device = await openVault(family.parent);
  await tap('Add a document');
  return { ...family, device };
}

async function photograph(device, pageCount = 1) {
  await tap(/^Take a photo/);
  for (let page = 1; page <= pageCount; page += 1) {
    device.camera.willSee(SMALL_PHOTO);
    await tap('Photograph this page');
    await screen.findByRole('button', { name: `Remove page ${page}` });
  }
}

async function reachCard(device) {
  await photograph(device);
  await tap('Done');
  await screen.findByRole('button', { name: 'Save to vault' });
}

async function save() {
  await tap('Save to vault');
  await screen.findByRole('button', { name: 'More actions' });
}

test('a photographed passport is saved as it was read', async () => {
  const { parent, sibling, device } = await startAdding();
  await reachCard(device);

  await save();

  expect(await documentsOf(parent)).toMatchObject([
    { memberId: sibling.id, number: '533812476', expiresOn: '2027-04-05', pageCount: 1 },
  ]);
});

test('the card quotes where the expiry came from', async () => {
  const { device } = await startAdding();

  await reachCard(device);

  expect(screen.getByText('5338124763UTO1606029M2704058')).toBeOnTheScreen();
});

test("saving deletes the camera's copy", async () => {
  const { device } = await startAdding();
  await reachCard(device);

  await save();

  await waitFor(() => expect(device.files.count()).toBe(0));
});

test("discarding the card deletes the camera's copy", async () => {
  const { device } = await startAdding({ consent: false });
  await reachCard(device);

  await tap('Close');
  await tap('Discard');

  await waitFor(() => expect(device.files.count()).toBe(0));
});

test('a copy left by a closed app is swept at the next start', async () => {
  const { device } = await startAdding();
  await photograph(device);

  await restartApp(device);

  expect(device.files.count()).toBe(0);
});

test('with no consent, the pages kept in the camera are filed by hand', async () => {
  const { parent, device } = await startAdding({ consent: false });
  await photograph(device, 3);
  await tap('Remove page 2');
  await tap('Done');

  await tap('Masha', 'radio');
  await pick('Valid until', '2030-09-02');
  await save();

  expect(await documentsOf(parent)).toMatchObject([{ expiresOn: '2030-09-02', pageCount: 2 }]);
});

test('a parent is told beforehand that the assistant reads the pages', async () => {
  await startAdding();

  expect(await screen.findByText(/^The assistant reads the pages/)).toBeOnTheScreen();
});

test('a failed reading says why on the same card', async () => {
  const { device } = await startAdding({ seen: { failure: 'unreadablePhoto' } });

  await reachCard(device);

  expect(screen.getByText(/could not be read.*fill in the details by hand/)).toBeOnTheScreen();
});

test('an empty card names what is missing', async () => {
  await startAdding();
  await tap(/^Fill in by hand/);

  await tap('Save to vault');

  expect(await screen.findByText('Choose whose document this is')).toBeOnTheScreen();
  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});

test('a half-added document survives the background', async () => {
  const { parent, device } = await startAdding();
  await reachCard(device);
  await type('What to call it', 'Old passport');

  await leaveAndReturn(device);
  await tap('Unlock');
  await save();

  expect(await documentsOf(parent)).toMatchObject([{ title: 'Old passport', pageCount: 1 }]);
});

test('a photo that a picker hands to the locked vault is read after unlock', async () => {
  const { device } = await startAdding();
  let choose;
  device.pickers.willChoose(new Promise((resolve) => (choose = resolve)));
  await tap(/^Choose photos/);
  await leaveAndReturn(device);
  choose([SMALL_PHOTO]);

  await tap('Unlock');

  expect(await screen.findByText('Valid until 5 Apr 2027')).toBeOnTheScreen();
});

test('a save that fails offline can be tried again', async () => {
  const { parent, device } = await startAdding();
  await reachCard(device);
  await device.appEvents.setConnected(false);
  await tap('Save to vault');
  await screen.findByText(/Pencilled cannot be reached/);

  await device.appEvents.setConnected(true);
  await save();

  expect(await documentsOf(parent)).toMatchObject([{ pageCount: 1 }]);
});

test('a file over 20 MB is refused on the phone', async () => {
  const { device } = await startAdding();
  await device.appEvents.setConnected(false);
  const content = new Uint8Array(MAX_FILE_BYTES + 1);
  device.pickers.willChoose([{ name: 'policy.pdf', mimeType: 'application/pdf', content }]);

  await tap(/^Choose a file/);

  expect(await screen.findByText(/This file is over 20 MB/)).toBeOnTheScreen();
});

test("the camera works once it is allowed in the phone's settings", async () => {
  const { device } = await startAdding();
  device.camera.setPermitted(false);
  await tap(/^Take a photo/);
  await tap('Open settings');

  device.camera.setPermitted(true);
  await device.appEvents.setAppState('active');

  expect(await screen.findByRole('button', { name: 'Photograph this page' })).toBeOnTheScreen();
});

test('a refused camera is not asked for again after the lock that its question caused', async () => {
  const { device } = await startAdding();
  device.camera.setPermitted(false);
  await tap(/^Take a photo/);

  await leaveAndReturn(device);
  await tap('Unlock');

  await screen.findByText('Pencilled may not use the camera');
  expect(device.camera.timesAsked()).toBe(1);
});
