import { addEvent } from '../../server/test/calendar/steps';
import { expect, test } from '../support/fixtures';
import { isInSight } from '../support/sight';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(async ({ page, server, openApp }) => {
  const { parent } = await server.createFamily();
  await addEvent(parent, { title: 'Open days', date: '2027-01-04', endDate: '2027-01-06' });
  await addEvent(parent, { title: 'Book fair', date: '2027-01-11', endDate: '2027-01-13' });
  await openApp(parent);
  await page.getByRole('tab', { name: 'Week' }).click();
  await page.getByText('Open days').waitFor();

  await page.mouse.move(350, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 12 });
});

test('the next week already lies beneath a page that is being turned', async ({ page }) => {
  await expect.poll(() => isInSight(page.getByText('Book fair'))).toBe(true);
});

test('a page that is let go past the middle turns out of sight', async ({ page }) => {
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: '11–17 January' })).toBeVisible();
  await expect.poll(() => isInSight(page.getByText('Open days'))).toBe(false);
});
