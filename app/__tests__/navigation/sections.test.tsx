import { screen } from '@testing-library/react-native';

import { createDevice, openApp, restartApp, WIDE } from '../support/app';
import { createFamily } from '../support/server';
import { openSection } from '../support/user';

const SECTION = /^(Today|Week|Inbox|Assistant|Documents|Trips|Family|Private|Settings|More)$/;

function sectionTabs() {
  return screen.getAllByRole('tab', { name: SECTION }).map((tab) => tab.props.accessibilityLabel);
}

test("a phone's bar holds five sections", async () => {
  const { parent } = await createFamily();

  await openApp(parent);

  expect(sectionTabs()).toEqual(['Today', 'Week', 'Inbox', 'Assistant', 'More']);
});

test.each([
  ['parent', 'Today Week Inbox Assistant Documents Trips Family Private Settings'],
  ['nanny', 'Today Week Inbox Assistant Family Private Settings'],
  ['child', 'Today Week Inbox Assistant Family Private Settings'],
  ['driver', 'Today Week Inbox Family Private Settings'],
])("a %s's rail holds %s", async (role, sections) => {
  const family = await createFamily();

  await openApp(family[role], { size: WIDE });

  expect(sectionTabs().join(' ')).toBe(sections);
});

test('the app reopens in the section where it was closed', async () => {
  const { parent } = await createFamily();
  const device = await openApp(parent);
  await openSection('More');

  await restartApp(device);

  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
});

test('a Russian phone gets a Russian interface', async () => {
  const { parent } = await createFamily();

  await openApp(parent, { device: createDevice({ language: 'ru' }) });

  expect(screen.getByRole('tab', { name: 'Входящие' })).toBeOnTheScreen();
});
