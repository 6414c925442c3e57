import { screen, waitFor } from '@testing-library/react-native';

import { openApp } from '../support/app';
import { createFamily } from '../support/server';
import { openSection, tap } from '../support/user';

async function approveTimetable() {
  const device = await openApp((await createFamily()).parent);
  await device.shareSheet.share({ text: 'Club timetable\n\nSwimming every Tuesday 17:00' });
  await tap('Masha', 'checkbox');
  await tap('Approve');
  return device;
}

test('an approved timetable shows on one Tuesday after another', async () => {
  await approveTimetable();
  await openSection('Week');

  await tap('Next week');
  await screen.findByLabelText('Tue 12 Jan 2027 · 17:00 · Swimming · Masha');
  await tap('Next week');

  expect(await screen.findByLabelText('Tue 19 Jan 2027 · 17:00 · Swimming · Masha')).toBeVisible();
});

test('a timetable with no end runs for twelve Tuesdays', async () => {
  const device = await approveTimetable();

  await waitFor(() =>
    expect(
      device.calendar
        .entries()
        .map(({ date }) => date.slice(5))
        .join(' '),
    ).toBe('01-12 01-19 01-26 02-02 02-09 02-16 02-23 03-02 03-09 03-16 03-23 03-30'),
  );
});
