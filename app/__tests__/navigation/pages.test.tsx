import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addEvent, deleteEvent } from '../calendar/steps';
import { openItem, receiveLetter } from '../inbox/steps';
import { createDevice, NARROW, openApp, WIDE } from '../support/app';
import { createFamily } from '../support/server';
import { openSection, tap } from '../support/user';

const JUDO = { title: 'Judo', note: 'White belt' };
const ROW = { name: /^Judo/ };

async function openJudo(size = NARROW) {
  const { parent, otherParent } = await createFamily();
  const event = await addEvent(parent, JUDO);
  const device = await openApp(parent, { size });
  device.system.requests.length = 0;
  await tap(ROW.name);
  await screen.findByText('White belt');
  return { device, event, otherParent };
}

test('a list under its detail is hidden from screen readers', async () => {
  await openJudo();

  expect(screen.queryByRole('button', ROW)).toBeNull();
});

test("a screen reader's focus follows into the detail", async () => {
  const { device } = await openJudo();

  expect(device.system.requests).toEqual(['move screen reader']);
});

test("the header's arrow returns to the list", async () => {
  await openJudo();

  await tap('Back');

  expect(await screen.findByRole('button', ROW)).toBeVisible();
});

test("the platform's own way back returns to the list", async () => {
  const { device } = await openJudo();
  const swipe = [{ state: State.ACTIVE }, { state: State.END, translationX: 260, velocityX: 0 }];
  const goBack = Platform.select({
    android: device.appEvents.pressBack,
    ios: () => fireGestureHandler(getByGestureTestId('edge-swipe'), swipe),
  });

  await act(async () => goBack());

  expect(await screen.findByRole('button', ROW)).toBeVisible();
});

test('Back is left to the system when no detail is open', async () => {
  const { parent } = await createFamily();

  const device = await openApp(parent);

  expect(device.appEvents.pressBack()).toBe(false);
});

test('Back leaves a section for More, which lists it', async () => {
  const { parent } = await createFamily();
  const device = await openApp(parent);
  await openSection('Family');
  await screen.findByRole('heading', { name: 'Family' });

  await act(async () => device.appEvents.pressBack());

  expect(await screen.findByRole('heading', { name: 'More' })).toBeVisible();
});

test('the selected row is marked beside its detail', async () => {
  await openJudo(WIDE);

  expect(screen.getByRole('button', ROW)).toBeSelected();
});

test('a selected event that someone deletes gives way to an explanation', async () => {
  const { otherParent, event } = await openJudo(WIDE);

  await deleteEvent(otherParent, event);

  expect(await screen.findByText('No longer here')).toBeVisible();
});

test('a selected letter that a new role may not see gives way to an explanation', async () => {
  const { parent, otherParent } = await createFamily();
  await receiveLetter(parent);
  await openApp(otherParent, { size: WIDE });
  await openItem(/Elena · 09:00/);
  await screen.findByText('Reject');

  await parent.unlocked.put(`/members/${otherParent.id}/role`, { role: 'driver' });

  expect(await screen.findByText('No longer here')).toBeVisible();
});

test.each([
  ['narrow', NARROW],
  ['wide', WIDE],
])('a link that starts the app opens its record on a %s screen', async (_name, size) => {
  const { parent } = await createFamily();
  const event = await addEvent(parent, { ...JUDO, date: '2027-05-14' });
  const device = createDevice();
  await device.appEvents.openLink(`pencilled://week/event:${event.id}:2027-05-14`);

  await openApp(parent, { device, size });

  expect(await screen.findByText('White belt')).toBeVisible();
});

test('a link opens its record in the running app', async () => {
  const { parent } = await createFamily();
  const item = await receiveLetter(parent);
  const device = await openApp(parent);

  await act(() => device.appEvents.openLink(`pencilled://inbox/${item.id}`));

  expect(await screen.findByLabelText(/^Card: Trip/)).toBeVisible();
});

test("a link to a section that one's role lacks leads nowhere", async () => {
  const { driver } = await createFamily();
  const device = await openApp(driver);

  await act(() => device.appEvents.openLink('pencilled://documents'));

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
