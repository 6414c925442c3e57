import { PASSPORT_TEXT, photoOf } from '../../server/test/inbox/samples';
import { sendFiles, sendLetter } from '../../server/test/inbox/steps';

const NEWSLETTER = { en: 'Spring newsletter', ru: 'Школьные новости' };
const TIMETABLE = { en: 'Football timetable', ru: 'Расписание футбола' };
const SHORT_LETTER = { en: 'Trip on 14 May, 9:00, museum', ru: 'Экскурсия 14 мая в 9:00, музей' };

function openInbox({ page, t }) {
  return page.getByRole('tab', { name: t('common.tabs.inbox') }).click();
}

/** Opens the Inbox, then presses each named button in turn. */
function pressing(namesFor) {
  return async (scene) => {
    await openInbox(scene);
    for (const name of await namesFor(scene)) {
      await scene.page.getByRole('button', { name }).first().click();
    }
  };
}

const openNewsletter = pressing(({ language }) => [NEWSLETTER[language]]);

export const scenes = [
  { name: 'inbox', who: 'parent', open: openInbox },
  { name: 'inbox-empty', who: 'parent', hasOwnFamily: {}, open: openInbox },
  { name: 'inbox-cards', who: 'parent', open: openNewsletter },
  {
    name: 'inbox-letter',
    who: 'parent',
    async open(scene) {
      await openNewsletter(scene);
      await scene.page.getByRole('tab', { name: scene.t('inbox.tabs.letter') }).click();
    },
  },
  {
    name: 'inbox-original',
    who: 'parent',
    async open(scene) {
      const { page, t } = scene;
      await pressing(() => [t('inbox.kinds.photo')])(scene);
      await page.getByRole('tab', { name: t('inbox.tabs.letter') }).click();
    },
  },
  {
    name: 'inbox-decided',
    who: 'parent',
    open: pressing(({ language }) => [TIMETABLE[language]]),
  },
  { name: 'inbox-voice-note', who: 'parent', open: pressing(({ t }) => [t('inbox.kinds.voice')]) },
  { name: 'inbox-add', who: 'parent', open: pressing(({ t }) => [t('inbox.add')]) },
  {
    name: 'inbox-paste',
    who: 'parent',
    open: pressing(({ t }) => [t('inbox.add'), t('inbox.paste.title')]),
  },
  {
    name: 'inbox-record',
    who: 'parent',
    open: pressing(({ t }) => [t('inbox.add'), t('inbox.voice.title')]),
  },
  {
    name: 'inbox-unread-photo',
    who: 'parent',
    hasOwnFamily: { consent: false },
    open: pressing(async ({ t, language, family, server }) => {
      await sendFiles(server.controls, family.driver, [await photoOf(SHORT_LETTER[language])]);
      return [t('inbox.kinds.photo')];
    }),
  },
  {
    name: 'inbox-already-sent',
    who: 'parent',
    hasOwnFamily: {},
    open: pressing(async ({ t, language, family, server }) => {
      await sendLetter(server.controls, family.otherParent, SHORT_LETTER[language]);
      await sendLetter(server.controls, family.parent, SHORT_LETTER[language]);
      return [t('inbox.status.alreadySent')];
    }),
  },
  {
    name: 'inbox-locked-document',
    who: 'parent',
    hasOwnFamily: {},
    open: pressing(async ({ t, family, server }) => {
      await sendLetter(server.controls, family.parent, PASSPORT_TEXT);
      return [t('inbox.kinds.identityDocument')];
    }),
  },
  {
    name: 'inbox-driver',
    who: 'driver',
    hasOwnFamily: {},
    open: pressing(async ({ t, language, family, server }) => {
      await sendLetter(server.controls, family.driver, SHORT_LETTER[language]);
      return [t('inbox.kinds.text')];
    }),
  },
];
