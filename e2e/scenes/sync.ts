import { addEvent, editEvent } from '../../server/test/calendar/steps';
import { addSharedReminder, GOGGLES } from '../../server/test/chat/steps';
import { addContact } from '../../server/test/family/steps';

const WORDS = {
  en: { title: 'Museum trip', mine: 'Main gate', theirs: 'School car park' },
  ru: { title: 'Экскурсия в музей', mine: 'Главный вход', theirs: 'Школьная парковка' },
};
const REMINDERS = {
  en: { seen: 'Take goggles', theirs: 'Take goggles and a towel' },
  ru: { seen: 'Взять очки', theirs: 'Взять очки и полотенце' },
};
const CONTACTS = {
  en: { name: 'Dr Lane', relation: 'Dentist', phone: '020 7946 0000' },
  ru: { name: 'Анна Петровна', relation: 'Стоматолог', phone: '020 7946 0000' },
};

function tap(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function cutConnection(page) {
  return page.route(/\/(snapshot|events|reminders|contacts|notices)/, (route) => route.abort());
}

/** Both parents change one event's place, and this phone's write cannot get through. */
async function editOffline({ page, t, language, family }) {
  const { title, mine, theirs } = WORDS[language];
  const event = await addEvent(family.parent, { title, startTime: '10:00' });
  await tap(page, new RegExp(`^${title}`));
  await cutConnection(page);
  await tap(page, t('common.edit'));
  await page.getByLabel(t('calendar.form.place')).fill(mine);
  await tap(page, t('common.save'));
  await page.getByText(t('sync.waiting', { count: 1 })).waitFor();
  await editEvent(family.otherParent, event, { place: theirs });
}

async function tickOffline({ page, t, language, family }) {
  const { seen, theirs } = REMINDERS[language];
  const id = await addSharedReminder(family.parent, { text: seen });
  const box = page.getByRole('checkbox', { name: seen });
  await box.waitFor();
  await cutConnection(page);
  await box.click();
  await page.getByText(t('sync.waiting', { count: 1 })).waitFor();
  await family.otherParent.put(`/reminders/${id}`, { ...GOGGLES, text: theirs });
}

async function renumberOffline({ page, t, language, family }) {
  const contact = CONTACTS[language];
  const id = await addContact(family.parent, contact);
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await tap(page, t('common.more.family.text'));
  await page.getByText(contact.name).click();
  await tap(page, t('family.contacts.edit'));
  await cutConnection(page);
  await page.getByLabel(t('family.contacts.phone'), { exact: true }).fill('020 7946 0111');
  await tap(page, t('common.save'));
  await page
    .getByText(t('sync.waiting', { count: 1 }))
    .last()
    .waitFor();
  await family.otherParent.put(`/contacts/${id}`, { ...contact, phone: '020 7946 0999' });
}

function conflictScene(name, writeOffline) {
  async function open(scene) {
    const { page, t } = scene;
    await writeOffline(scene);
    await page.unrouteAll();
    await tap(page, t('sync.setAside.review'));
    await page.getByText(t('sync.setAside.savedNow')).click({ trial: true });
  }
  return { name, who: 'parent', hasOwnFamily: {}, open };
}

export const scenes = [
  { name: 'sync-offline', who: 'parent', hasOwnFamily: {}, open: editOffline },
  conflictScene('sync-conflict', editOffline),
  conflictScene('sync-reminder-conflict', tickOffline),
  conflictScene('sync-contact-conflict', renumberOffline),
];
