import { screen, waitFor, within } from '@testing-library/react-native';

import { photoOf } from '../../../server/test/inbox/samples';
import { createDevice, openApp } from '../support/app';
import { createFamily, server } from '../support/server';
import { openSection, tap } from '../support/user';

const MONDAY_BEFORE_THE_TRIP = '2027-05-10T08:00:00Z';
/** The offline reader really reads the photo, which takes a while on a busy machine. */
const READING = { timeout: 60_000 };

async function shareLetterPhoto() {
  await server.controls.setClock(MONDAY_BEFORE_THE_TRIP);
  const { parent } = await createFamily();
  const device = await openApp(parent, { device: createDevice({ now: MONDAY_BEFORE_THE_TRIP }) });
  const photo = await photoOf('Dear parents,', '', 'Trip on 14 May, 9:00, museum');

  await device.shareSheet.share({ files: [photo] });

  return { device, card: await screen.findByLabelText(/^Card: /, {}, READING) };
}

async function approveForMasha() {
  await tap('Masha', 'checkbox');
  await tap('Approve');
}

test('a shared photo of a letter gives a card that shows its phrase', async () => {
  const { card } = await shareLetterPhoto();

  expect(within(card).getByText('Trip on 14 May, 9:00, museum')).toBeVisible();
});

test('the approved event shows in Week', async () => {
  await shareLetterPhoto();

  await approveForMasha();
  await openSection('Week');

  expect(await screen.findByLabelText(/^Fri 14 May 2027 · 09:00 · Trip/)).toBeVisible();
});

test('the approved event shows in the device calendar', async () => {
  const { device } = await shareLetterPhoto();

  await approveForMasha();

  await waitFor(() =>
    expect(device.calendar.entries()).toMatchObject([
      { title: expect.stringContaining('Trip'), date: '2027-05-14', startTime: '09:00' },
    ]),
  );
});
