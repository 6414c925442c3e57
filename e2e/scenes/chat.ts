async function openAssistant({ page, t }) {
  await page.getByRole('tab', { name: t('common.tabs.assistant') }).click();
  await page.getByLabel(t('chat.message'), { exact: true }).waitFor();
}

async function openLockedSpace({ page, t }) {
  await page.getByRole('button', { name: t('common.openPrivateSpace') }).click();
  await page.getByText(t('chat.private.locked')).waitFor();
}

async function openPrivateSpace({ page, t }) {
  await openLockedSpace({ page, t });
  await page.getByRole('button', { name: t('common.lock.unlock') }).click();
  await page.getByRole('button', { name: t('reminders.add') }).waitFor();
}

async function say({ page, t }, text) {
  await page.getByLabel(t('chat.message'), { exact: true }).fill(text);
  await page.getByRole('button', { name: t('chat.send'), exact: true }).click();
}

export const scenes = [
  { name: 'assistant', who: 'parent', open: openAssistant },
  { name: 'assistant-empty', who: 'parent', hasOwnFamily: { consent: false }, open: openAssistant },
  {
    name: 'assistant-citation',
    who: 'nanny',
    async open({ page, t }) {
      await openAssistant({ page, t });
      await page.getByRole('link').first().click();
    },
  },
  {
    name: 'assistant-retry',
    who: 'parent',
    hasOwnFamily: {},
    async open({ page, t, language, server }) {
      const letters = {
        en: 'Dear parents,\nYear 3 are going to the museum on 14 May at 9:00.',
        ru: 'Уважаемые родители!\nЭкскурсия 2А в музей 14 мая в 9:00.',
      };
      await openAssistant({ page, t });
      await say({ page, t }, letters[language]);
      await page.getByRole('button', { name: t('cards.approve') }).waitFor();
      await server.controls.scriptModel('replyInChat', { failure: 'modelBusy' });
      await say({ page, t }, t('chat.examples.day.text'));
      await page.getByRole('button', { name: t('common.retry') }).waitFor();
      await server.controls.holdModel();
      await say({ page, t }, t('chat.examples.reminder.text'));
    },
  },
  { name: 'private-locked', who: 'child', open: openLockedSpace },
  { name: 'private', who: 'child', open: openPrivateSpace },
  { name: 'private-empty', who: 'driver', open: openPrivateSpace },
  {
    name: 'private-chat',
    who: 'child',
    async open({ page, t }) {
      await openPrivateSpace({ page, t });
      await page.getByRole('tab', { name: t('chat.private.tabs.chat') }).click();
    },
  },
  {
    name: 'private-reminder',
    who: 'child',
    async open({ page, t }) {
      await openPrivateSpace({ page, t });
      await page.getByRole('button', { name: /16:15/ }).click();
    },
  },
];
