import { addEvent, moveLesson } from '../../server/test/calendar/steps';
import { expect } from '../support/fixtures';
import { isInSight } from '../support/sight';

const TITLES = {
  swimming: { en: 'Swimming', ru: 'Плавание' },
  party: { en: 'Isla’s party', ru: 'Праздник у Веры' },
};

function tap(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function openWeek({ page, t }) {
  return page.getByRole('tab', { name: t('common.tabs.week') }).click();
}

async function openSwimming({ page, t, language }) {
  await tap(page, new RegExp(`^${TITLES.swimming[language]}`));
  await page.getByText(t('calendar.detail.nextDates')).click({ trial: true });
}

export const scenes = [
  { name: 'today', who: 'parent' },
  { name: 'today-driver', who: 'driver' },
  { name: 'today-empty', who: 'parent', hasOwnFamily: {} },
  { name: 'week', who: 'parent', open: openWeek },
  {
    name: 'week-driver',
    who: 'driver',
    async open({ page, t }) {
      await openWeek({ page, t });
      const leaving = await page.getByRole('button', { name: /09:00–14:30/ }).elementHandle();
      await tap(page, t('calendar.week.next'));
      await expect.poll(() => isInSight(leaving)).toBe(false);
    },
  },
  {
    name: 'week-month',
    who: 'parent',
    async open({ page, t }) {
      await openWeek({ page, t });
      await tap(page, t('calendar.month.title'));
    },
  },
  {
    name: 'week-search',
    who: 'parent',
    async open({ page, t, language }) {
      await openWeek({ page, t });
      await tap(page, t('calendar.search.title'));
      await page
        .getByLabel(t('calendar.search.label'))
        .fill({ en: 'school', ru: 'школ' }[language]);
    },
  },
  { name: 'event', who: 'parent', open: openSwimming },
  {
    name: 'event-skipped',
    who: 'parent',
    hasOwnFamily: {},
    async open({ page, t, language, family: { parent, child } }) {
      const series = await addEvent(parent, {
        title: TITLES.swimming[language],
        startTime: '17:00',
        endTime: '18:00',
        childIds: [child.id],
        rrule: 'FREQ=WEEKLY;BYDAY=TH;UNTIL=20270211',
        skippedDates: ['2027-01-14', '2027-02-04'],
      });
      await moveLesson(parent, series, '2027-01-21', '2027-01-22');
      await openSwimming({ page, t, language });
      await page.getByText(t('calendar.skipped.moved', { day: 22 })).waitFor();
      await page.getByText(t('calendar.skipped.restore')).last().click({ trial: true });
    },
  },
  {
    name: 'event-clash',
    who: 'parent',
    async open({ page, t, language }) {
      await openWeek({ page, t });
      await tap(page, TITLES.party[language]);
      await page.getByRole('button', { name: t('common.edit') }).click({ trial: true });
    },
  },
  {
    name: 'event-form',
    who: 'parent',
    async open({ page, t, language }) {
      await openSwimming({ page, t, language });
      await tap(page, t('common.edit'));
      await tap(page, t('calendar.scopes.following'));
    },
  },
  {
    name: 'event-proposal',
    who: 'nanny',
    open: ({ page, t }) => tap(page, t('calendar.propose.title')),
  },
  {
    name: 'event-deletion',
    who: 'parent',
    async open({ page, t, language }) {
      await openSwimming({ page, t, language });
      await tap(page, t('calendar.delete.button'));
    },
  },
];
