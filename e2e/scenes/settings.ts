const TOPICS = [
  'household',
  'assistant',
  'subscription',
  'notices',
  'appearance',
  'calendar',
  'export',
  'privacy',
];

function tap(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function openSettings({ page, t }) {
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await tap(page, t('common.more.settings.title'));
}

async function openTopic({ page, t }, topic) {
  await openSettings({ page, t });
  await tap(page, t(`settings.topics.${topic}`));
  await page.getByRole('heading', { name: t(`settings.topics.${topic}`) }).click({ trial: true });
}

async function turnAssistantOn({ page, t }) {
  await page.getByRole('tab', { name: t('common.tabs.assistant') }).click();
  await tap(page, t('settings.gate.turnOn'));
  await page.getByRole('button', { name: t('common.notNow') }).click({ trial: true });
}

export const scenes = [
  { name: 'settings', who: 'parent', open: openSettings },
  { name: 'settings-child', who: 'child', open: openSettings },
  ...TOPICS.map((topic) => ({
    name: `settings-${topic}`,
    who: 'parent',
    open: (scene) => openTopic(scene, topic),
  })),
  {
    name: 'settings-household-form',
    who: 'parent',
    async open({ page, t }) {
      await openTopic({ page, t }, 'household');
      await tap(page, t('common.edit'));
    },
  },
  { name: 'gate-consent', who: 'parent', hasOwnFamily: { consent: false }, open: turnAssistantOn },
  {
    name: 'gate-paywall',
    who: 'parent',
    hasOwnFamily: {},
    async open({ page, t, family }) {
      await family.parent.put('/dev/subscription', { status: 'expired' });
      await turnAssistantOn({ page, t });
    },
  },
  ...['morning', 'week'].map((kind) => ({
    name: `brief-${kind}`,
    who: 'parent',
    async open({ page, t }) {
      await tap(page, t(`settings.briefs.${kind}.title`));
      await page
        .getByRole('heading', { name: t(`settings.briefs.${kind}.title`) })
        .last()
        .click({ trial: true });
    },
  })),
];
