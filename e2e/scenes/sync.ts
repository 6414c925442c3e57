import { addEvent, editEvent } from '../../server/test/calendar/steps';

const WORDS = {
  en: { title: 'Museum trip', mine: 'Main gate', theirs: 'School car park' },
  ru: { title: 'Экскурсия в музей', mine: 'Главный вход', theirs: 'Школьная парковка' },
};

function tap(page, name) {
  return page.getByRole('button', { name }).first().click();
}

/** Both parents change one event's place, and this phone's write cannot get through. */
async function editOffline({ page, t, language, family }) {
  const { title, mine, theirs } = WORDS[language];
  const event = await addEvent(family.parent, { title, startTime: '10:00' });
  await tap(page, new RegExp(`^${title}`));
  await page.route(/\/(snapshot|events|notices)/, (route) => route.abort());
  await tap(page, t('common.edit'));
  await page.getByLabel(t('calendar.form.place')).fill(mine);
  await tap(page, t('common.save'));
  await page.getByText(t('sync.waiting', { count: 1 })).waitFor();
  await editEvent(family.otherParent, event, { place: theirs });
}

export const scenes = [
  { name: 'sync-offline', who: 'parent', hasOwnFamily: {}, open: editOffline },
  {
    name: 'sync-conflict',
    who: 'parent',
    hasOwnFamily: {},
    async open(scene) {
      const { page, t } = scene;
      await editOffline(scene);
      await page.unrouteAll();
      await tap(page, t('sync.setAside.review'));
      await page.getByText(t('sync.setAside.inCalendarNow')).click({ trial: true });
    },
  },
];
