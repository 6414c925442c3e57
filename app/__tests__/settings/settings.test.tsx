import { screen, waitFor } from '@testing-library/react-native';

import appConfig from '@/app.json';

import { addEvent } from '../../../server/test/calendar/steps';
import { openApp, restartApp, WIDE } from '../support/app';
import { createFamily } from '../support/server';
import { openSection, tap, type } from '../support/user';
import { flip, openTopic, scheduledKeys } from './steps';

test.each([
  ['parent', 2],
  ['child', 0],
  ['nanny', 0],
  ['driver', 0],
])("a %s has %i of the parents' topics", async (role, count) => {
  const family = await createFamily();
  await openApp(family[role]);

  await openSection('Settings');
  await screen.findByRole('button', { name: /^Privacy policy/ });

  expect(screen.queryAllByRole('button', { name: /^(Subscription|Export)/ })).toHaveLength(count);
});

test("Settings shows the app's version", async () => {
  const { driver } = await createFamily();
  await openApp(driver);

  await openSection('Settings');

  expect(await screen.findByText(`Pencilled ${appConfig.expo.version}`)).toBeOnTheScreen();
});

test('a wide screen opens on the household', async () => {
  const { nanny } = await createFamily();
  await openApp(nanny, { size: WIDE });

  await openSection('Settings');

  expect(await screen.findByText('A parent can change these.')).toBeOnTheScreen();
});

test("a parent changes the household's language", async () => {
  const { parent, nanny } = await createFamily();
  await openApp(parent);
  await openTopic('Household');

  await tap('Edit');
  await tap('Русский', 'radio');
  await tap('Save');

  await waitFor(async () => expect((await nanny.snapshot()).household.language).toBe('ru'));
});

test("a new language does not undo the other parent's new name", async () => {
  const { parent, otherParent } = await createFamily();
  await openApp(parent);
  await openTopic('Household');
  await tap('Edit');
  await otherParent.put('/household', { name: 'Us' });
  await screen.findAllByText('Us', { includeHiddenElements: true });

  await tap('Русский', 'radio');
  await tap('Save');

  await waitFor(async () =>
    expect((await parent.snapshot()).household).toMatchObject({ name: 'Us', language: 'ru' }),
  );
});

test("a new time zone moves the phone's briefs", async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-01-09' });
  const device = await openApp(parent);
  await openTopic('Household');

  await tap('Edit');
  await tap(/^Time zone/);
  await type('City or country', 'Kathmandu');
  await tap(/^Kathmandu/);
  await tap('Save');

  await waitFor(async () =>
    expect(await device.notifications.scheduled()).toMatchObject([
      { at: '2027-01-09T01:45:00.000Z' },
    ]),
  );
});

test("this phone's language outlives a restart", async () => {
  const { nanny } = await createFamily();
  const device = await openApp(nanny);
  await openTopic('Language and theme');

  await tap('Русский', 'radio');
  await screen.findByRole('heading', { name: 'Язык и тема' });
  await restartApp(device);

  expect(screen.getByRole('tab', { name: 'Неделя' })).toBeOnTheScreen();
});

test('the dark theme takes effect at once', async () => {
  const { child } = await createFamily();
  await openApp(child);
  await openTopic('Language and theme');

  await tap('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Language and theme' })).toHaveStyle({
    color: '#ecedee',
  });
});

test("turning the morning brief off takes it from the phone's schedule", async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-01-12' });
  const device = await openApp(parent);
  await openTopic('Briefs and reminders');

  await flip('Morning brief', false);

  await waitFor(async () => expect(await scheduledKeys(device)).toEqual(['review:2027-01-10']));
});

test('consent is withdrawn after a question', async () => {
  const { nanny } = await createFamily();
  await openApp(nanny);
  await openTopic('Assistant and consent');

  await tap('Withdraw consent');
  await tap('Withdraw');
  await screen.findByRole('button', { name: 'Agree' });

  expect((await nanny.snapshot()).me.hasConsented).toBe(false);
});

test('a withdrawal with no connection says that it did not happen', async () => {
  const { parent } = await createFamily();
  const device = await openApp(parent);
  await openTopic('Assistant and consent');
  await device.appEvents.setConnected(false);

  await tap('Withdraw consent');
  await tap('Withdraw');

  expect(await screen.findByRole('alert', { name: /cannot be reached/ })).toBeOnTheScreen();
});

test("a parent takes an under-16's permission away", async () => {
  const { parent, child } = await createFamily();
  await openApp(parent);
  await openTopic('Assistant and consent');

  await flip('Masha', false);

  await waitFor(async () =>
    expect((await child.snapshot()).me.assistantBlock).toBe('needsParentPermission'),
  );
});

test('export sends the calendar out as a file', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { title: 'Музей, 2 этаж' });
  const device = await openApp(parent);
  await openTopic('Export');

  await tap('Export calendar');

  await waitFor(() =>
    expect(device.files.sentOut).toEqual([
      {
        name: 'Pencilled.ics',
        mimeType: 'text/calendar',
        content: expect.stringContaining('SUMMARY:Музей\\, 2 этаж'),
      },
    ]),
  );
});

test('export gives nothing when the unlock is cancelled', async () => {
  const { parent } = await createFamily();
  const device = await openApp(parent);
  device.biometrics.outcomes.push('cancelled');
  await openTopic('Export');

  await tap('Export calendar');
  await screen.findByText('Unlock first, then try again.');

  expect(device.files.sentOut).toEqual([]);
});

test('the privacy policy reads with no connection', async () => {
  const { driver } = await createFamily();
  const device = await openApp(driver);
  await device.appEvents.setConnected(false);

  await openTopic('Privacy policy');

  expect(
    await screen.findByRole('heading', { name: 'Who in the family sees what' }),
  ).toBeOnTheScreen();
});
