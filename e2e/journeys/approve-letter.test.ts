import { paperWith } from '../../server/test/inbox/samples';
import { sendLetter } from '../../server/test/inbox/steps';
import { expect, test } from '../support/fixtures';

const MONDAY_BEFORE_THE_TRIP = '2027-05-10T08:00:00Z';

test.use({ viewport: { width: 390, height: 844 }, timezoneId: 'Europe/London' });

function press(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function fill(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function createHousehold(page) {
  await press(page, 'Create household');
  await fill(page, 'Household name', 'The Parkers');
  await fill(page, 'Your name', 'Sam');
  await press(page, 'Continue');
  await press(page, 'Agree');
  await press(page, 'Add a child');
  await fill(page, 'Name', 'Ruby');
  await press(page, 'Save');
  await press(page, 'Continue');
  await press(page, 'I have saved it');
}

/** Held a little askew, as a hand holds a phone. */
async function sendPhotoOfLetter(page) {
  const letter = paperWith(['Dear parents,', '', 'Trip on 14 May, 9:00, museum']);
  const buffer = await letter.rotate(2, { background: 'white' }).jpeg().toBuffer();
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await press(page, 'Add a letter');
  const chooser = page.waitForEvent('filechooser');
  await press(page, /Choose photos/);
  await (await chooser).setFiles({ name: 'letter.jpg', mimeType: 'image/jpeg', buffer });
}

test("a new household's photo of a letter becomes an event", async ({ page, server, openApp }) => {
  await server.controls.setClock(MONDAY_BEFORE_THE_TRIP);
  await openApp(undefined, { now: MONDAY_BEFORE_THE_TRIP });
  await createHousehold(page);

  await sendPhotoOfLetter(page);
  const card = page.getByRole('group', { name: /^Card: / });
  await expect(card).toContainText('Trip on 14 May, 9:00, museum', { timeout: 60_000 });
  await card.getByRole('checkbox', { name: 'Ruby' }).click();
  await press(page, 'Approve');
  await page.getByRole('tab', { name: 'Week' }).click();
  await press(page, /^Fri 14 May 2027 · 09:00 · Trip/);

  await expect(page.getByText('On device calendar', { exact: true })).toBeVisible();
});

test('tapping a card scrolls a long letter to its quote', async ({ page, server, openApp }) => {
  const { parent } = await server.createFamily();
  const news = 'The children have worked hard, and their teachers are proud of them.\n\n'.repeat(
    40,
  );
  await sendLetter(server.controls, parent, `${news}Trip on 14 May, 9:00, museum\n\n${news}`);
  await openApp(parent);
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await press(page, /1 to review/);

  await press(page, /Fri 14 May 2027/);

  await expect(page.getByRole('tab', { name: 'Letter', selected: true })).toBeVisible();
  const quote = page.getByText('Trip on 14 May, 9:00, museum', { exact: true });
  // The letter comes before its cards, which hold the quote too.
  await expect(quote.first()).toBeInViewport();
});
