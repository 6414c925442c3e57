import { expect } from '@playwright/test';

const NEXT_TRIP = { en: 'Tbilisi', ru: 'Тбилиси' };
const INSURANCE = { en: 'Travel insurance', ru: 'Страховка на время поездки' };

async function openTrips({ page, t }) {
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('common.more.trips.title') }).click();
  await page.getByRole('button', { name: t('trips.add') }).waitFor();
}

async function openTrip({ page, t, language }) {
  await openTrips({ page, t });
  await page.getByRole('button', { name: NEXT_TRIP[language] }).click();
  await expect(page.getByText(t('trips.consulate'))).toBeInViewport({ ratio: 1 });
}

export const scenes = [
  { name: 'trips', who: 'parent', open: openTrips },
  { name: 'trips-empty', who: 'parent', hasOwnFamily: {}, open: openTrips },
  { name: 'trip', who: 'parent', open: openTrip },
  {
    name: 'trip-editor',
    who: 'parent',
    async open({ page, t, language }) {
      await openTrip({ page, t, language });
      await page.getByRole('button', { name: t('trips.editTitle') }).click();
    },
  },
  {
    name: 'trip-link',
    who: 'parent',
    async open({ page, t, language }) {
      await openTrip({ page, t, language });
      await page.getByRole('button', { name: INSURANCE[language] }).last().click();
      await page.getByRole('button', { name: t('trips.item.linkAnother') }).click();
      await page.getByRole('button', { name: t('common.lock.unlock'), exact: true }).click();
      await page.getByText(t('vault.locked')).waitFor({ state: 'hidden' });
    },
  },
];
