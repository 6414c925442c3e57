import { expect, test } from '../support/fixtures';
import { settle } from '../support/scenes';

const PHONE = { width: 390, height: 600 };
const FOLDABLE = { width: 673, height: 600 };
const TABLET = { width: 1366, height: 600 };

test.use({ viewport: PHONE });

async function unfoldAndFold(page) {
  for (const size of [FOLDABLE, TABLET, PHONE]) {
    await page.setViewportSize(size);
    await settle(page);
  }
}

/** Opens Settings, which is longer than the window, and scrolls it part of the way. */
async function scrollSettings(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  const row = page.getByRole('button', { name: /^Subscription/ });
  await row.evaluate((element) => element.scrollIntoView());
  return { row, place: await row.boundingBox() };
}

test('typing goes on in the same field after the window is resized', async ({
  page,
  server,
  openApp,
}) => {
  await openApp((await server.createFamily()).parent);
  await page.getByRole('button', { name: 'Add an event' }).click();
  await page.getByLabel('Title').pressSequentially('Swimming ');

  await unfoldAndFold(page);
  await page.keyboard.type('gala');

  await expect(page.getByLabel('Title')).toHaveValue('Swimming gala');
});

test('a list keeps its scroll position across a fold', async ({ page, server, openApp }) => {
  await openApp((await server.createFamily()).parent);
  const { row, place } = await scrollSettings(page);

  await unfoldAndFold(page);

  await expect.poll(() => row.boundingBox()).toEqual(place);
});

test('leaving a detail returns to the list where it was', async ({ page, server, openApp }) => {
  await openApp((await server.createFamily()).parent);
  const { row, place } = await scrollSettings(page);
  await row.click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => row.boundingBox()).toEqual(place);
});
