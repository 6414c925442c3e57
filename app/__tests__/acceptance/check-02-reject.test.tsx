import { screen, waitFor } from '@testing-library/react-native';

import { eventsOf, statusOf } from '../../../server/test/proposals/steps';
import { openLetter } from '../cards/steps';
import { createFamily } from '../support/server';
import { tap } from '../support/user';

test('a rejected card leaves no event', async () => {
  const { parent } = await createFamily();
  const { cards, device } = await openLetter(parent, 'Trip on 14 May, 9:00, museum');

  await tap('Reject');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  await waitFor(async () => expect(await statusOf(parent, cards[0])).toBe('rejected'));
  expect(await eventsOf(parent)).toEqual([]);
  expect(device.calendar.entries()).toEqual([]);
});
