import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createFamily } from '../support/server';
import { tap } from '../support/user';
import { modelWillFind, openLetter, openPassportCard } from './steps';

test("a booking's card becomes a trip", async () => {
  const { parent } = await createFamily();
  const quote = 'Elena and Masha fly to Faro from 2 April to 9 April';
  const dates = { date: '2027-04-02', endDate: '2027-04-09' };
  await modelWillFind({ action: 'trip', quote, title: 'Faro', who: ['Elena', 'Masha'], ...dates });
  await openLetter(parent, quote);

  await tap('Approve');

  await waitFor(async () => expect(JSON.stringify(await parent.get('/trips'))).toContain('Faro'));
});

test("a passport's card puts it in the vault", async () => {
  const { parent } = await openPassportCard();

  await tap('Approve');

  await waitFor(async () =>
    expect((await parent.snapshot()).expiries).toMatchObject([{ type: 'passport' }]),
  );
});

test("a passport's card is never queued offline", async () => {
  const { device } = await openPassportCard();
  await device.appEvents.setConnected(false);

  await tap('Approve');

  await screen.findByText(/^Pencilled cannot be reached/);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('outbox');
});
