import { screen } from '@testing-library/react-native';

import { openItem, receiveLetter } from '../inbox/steps';
import { NARROW, openApp, resize, WIDE } from '../support/app';
import { createFamily } from '../support/server';

async function selectTripOnWideScreen() {
  const { parent, otherParent } = await createFamily();
  await receiveLetter(otherParent);
  await receiveLetter(parent, 'Concert on 3 March at 18:00');
  await openApp(parent, { size: WIDE });
  await openItem(/Tom · 09:00/);
  await screen.findByLabelText(/^Card: Trip/);
}

test('the selected inbox item fills the screen when it turns narrow', async () => {
  await selectTripOnWideScreen();

  resize(NARROW);

  await screen.findByRole('button', { name: 'Back' });
  expect(screen.getByLabelText(/^Card: Trip/)).toBeVisible();
});

test('the same inbox item is selected when the screen is wide again', async () => {
  await selectTripOnWideScreen();

  resize(NARROW);
  resize(WIDE);

  expect(await screen.findByRole('button', { name: /Tom · 09:00/ })).toBeSelected();
  expect(screen.getByLabelText(/^Card: Trip/)).toBeVisible();
});
