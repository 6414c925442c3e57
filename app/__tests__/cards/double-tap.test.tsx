import { act, screen } from '@testing-library/react-native';

import { sync } from '@/stores/sync-store';

import { proposeEvent, statusOf } from '../../../server/test/proposals/steps';
import { openApp } from '../support/app';
import { createFamily } from '../support/server';
import { press, tap } from '../support/user';
import { findCard } from './steps';

/** Taps the same button on two cards, and gives the status that the second ends in. */
async function tapBoth(name, secondTap) {
  const { parent, nanny } = await createFamily();
  await proposeEvent(nanny, { title: 'Zoo', date: '2027-01-09' });
  const circus = await proposeEvent(nanny, { title: 'Circus', date: '2027-01-10' });
  await openApp(parent);
  await tap(/2 cards are waiting/);

  press((await findCard('Zoo')).getByRole('button', { name }));
  press((await findCard('Circus')).getByRole('button', { name }), secondTap);

  await screen.findAllByText(/^(Approved|Rejected)$/);
  await act(sync);
  return statusOf(parent, circus);
}

test.each(['Approve', 'Reject'])(
  'a double tap on %s spares the card that slides up',
  async (name) => {
    expect(await tapBoth(name, { afterMs: 200 })).toBe('pending');
  },
);

test('a quick tap somewhere else counts', async () => {
  expect(await tapBoth('Approve', { afterMs: 200, pageY: 70 })).toBe('approved');
});

test('a later tap on the same spot counts', async () => {
  expect(await tapBoth('Approve', { afterMs: 500 })).toBe('approved');
});
