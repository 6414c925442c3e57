import { screen, waitFor } from '@testing-library/react-native';

import { lockedPdf, pdfOf, photoOf } from '../../../server/test/inbox/samples';
import { openApp } from '../support/app';
import { createFamily, server } from '../support/server';
import { tap } from '../support/user';
import { addLetterBy, pasteLetter, TRIP_LETTER } from './steps';

async function recordNote() {
  await addLetterBy('Record a voice note');
  await tap('Start recording');
  await tap('Stop recording');
}

test('pasted text opens as a letter with its card', async () => {
  await openApp((await createFamily()).parent);

  await pasteLetter();

  expect(await screen.findByLabelText(/^Card: Trip/)).toBeOnTheScreen();
});

test('text over the limit stays in its field', async () => {
  await openApp((await createFamily()).parent);

  await pasteLetter('a'.repeat(100_001));

  expect(await screen.findByText(/^No more than 100,?000 characters/)).toBeOnTheScreen();
});

test('two pages from the camera are one letter', async () => {
  const device = await openApp((await createFamily()).parent);
  for (const answer of ['Dear parents', TRIP_LETTER]) {
    await server.controls.scriptModel('transcribePicture', { answer });
    device.camera.willSee(await photoOf(answer));
  }

  await addLetterBy('Take a photo');
  await tap('Photograph this page');
  await screen.findByLabelText('Remove page 1');
  await tap('Photograph this page');
  await screen.findByLabelText('Remove page 2');
  await tap(/^Done/);
  await tap('Letter', 'tab');
  await tap('Original', 'tab');

  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
});

test('a page that could not be read is named', async () => {
  const device = await openApp((await createFamily()).parent);
  await server.controls.scriptModel('transcribePicture', { failure: 'unreadablePhoto' });
  device.pickers.willChoose([await pdfOf(TRIP_LETTER, await photoOf())]);

  await addLetterBy('Choose a file');

  expect(await screen.findByText(/^Page 2 could not be read/)).toBeOnTheScreen();
});

test('a sent file leaves no copy on the phone', async () => {
  const device = await openApp((await createFamily()).parent);
  device.pickers.willChoose([await pdfOf(TRIP_LETTER)]);

  await addLetterBy('Choose a file');
  await screen.findByLabelText(/^Card: Trip/);

  expect(device.files.count()).toBe(0);
});

test('a locked PDF is explained, with no Retry', async () => {
  const device = await openApp((await createFamily()).parent);
  device.pickers.willChoose([await lockedPdf()]);

  await addLetterBy('Choose a file');

  await screen.findByText(/^This PDF is locked with a password/);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a voice note can be heard before it is sent', async () => {
  await openApp((await createFamily()).parent);
  await recordNote();

  await tap('Play');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a sent voice note is played from the server', async () => {
  const { parent } = await createFamily();
  const device = await openApp(parent);
  await recordNote();
  await tap('Send');
  await screen.findByText(/cannot listen to voice notes/);

  await tap('Play');

  expect(device.voice.played).toMatchObject([
    {
      uri: expect.stringMatching(/\/inbox\/.+\/original$/),
      headers: { authorization: `Bearer ${parent.credentials.token}` },
    },
  ]);
});

test('leaving during a recording frees the microphone', async () => {
  const device = await openApp((await createFamily()).parent);
  await addLetterBy('Record a voice note');
  await tap('Start recording');
  await screen.findByRole('button', { name: 'Stop recording' });

  screen.unmount();

  await waitFor(() =>
    expect([device.voice.isRecording(), device.files.count()]).toEqual([false, 0]),
  );
});

test("a refused microphone offers the phone's settings", async () => {
  const device = await openApp((await createFamily()).parent);
  device.voice.setPermitted(false);
  await addLetterBy('Record a voice note');

  await tap('Start recording');
  await tap('Open settings');

  expect(device.system.requests).toContain('open settings');
});

test('a driver who has not consented can send a note to the parents', async () => {
  await openApp((await createFamily({ consent: false })).driver);
  await recordNote();

  await tap('Send');

  expect(await screen.findByText('Sent to the parents')).toBeOnTheScreen();
});

test("a parent's letter is read once they agree", async () => {
  await openApp((await createFamily({ consent: false })).parent);
  await pasteLetter();

  await tap('Agree');

  expect(await screen.findByLabelText(/^Card: Trip/)).toBeOnTheScreen();
});

test('a letter is kept when consent is put off', async () => {
  await openApp((await createFamily({ consent: false })).parent);
  await pasteLetter();

  await tap('Not now');

  expect(await screen.findByRole('button', { name: 'Read with assistant' })).toBeOnTheScreen();
});

test('a letter is read once the paywall is passed', async () => {
  const { parent } = await createFamily();
  await parent.put('/dev/subscription', { status: 'expired' });
  await openApp(parent);
  await pasteLetter();

  await screen.findByText('The assistant needs a subscription');
  await tap('Renew');

  expect(await screen.findByLabelText(/^Card: Trip/)).toBeOnTheScreen();
});
