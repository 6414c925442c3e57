const NEWCOMERS = {
  en: {
    household: 'The Parkers',
    parent: 'Sam',
    child: 'Ruby',
    schoolClass: 'Year 2',
    city: 'New',
  },
  ru: { household: 'Семья Орловых', parent: 'Вера', child: 'Миша', schoolClass: '1В', city: 'Но' },
};

function press({ page, t }, key) {
  return page.getByRole('button', { name: t(key), exact: true }).click();
}

function fill({ page, t }, key, text) {
  return page.getByRole('textbox', { name: t(key), exact: true }).fill(text);
}

function arriveAt({ page, t }, key) {
  return page.getByRole('heading', { name: t(key) }).waitFor();
}

async function openCreateHousehold(scene) {
  await press(scene, 'account.create.title');
  await fill(scene, 'account.create.name', NEWCOMERS[scene.language].household);
  await fill(scene, 'account.create.yourName', NEWCOMERS[scene.language].parent);
}

async function openConsent(scene) {
  await openCreateHousehold(scene);
  await press(scene, 'common.continue');
  await arriveAt(scene, 'settings.consent.question');
}

async function openNewChild(scene) {
  await openConsent(scene);
  await press(scene, 'settings.consent.agree');
  await press(scene, 'family.add.child.title');
  await fill(scene, 'family.profile.name', NEWCOMERS[scene.language].child);
  await fill(scene, 'family.child.classes.label', NEWCOMERS[scene.language].schoolClass);
}

async function openChildren(scene) {
  await openNewChild(scene);
  await press(scene, 'common.save');
  await scene.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export const scenes = [
  { name: 'welcome' },
  { name: 'create-household', open: openCreateHousehold },
  {
    name: 'create-household-time-zone',
    async open(scene) {
      await openCreateHousehold(scene);
      await press(scene, 'account.timeZone.label');
      await fill(scene, 'account.timeZone.search', NEWCOMERS[scene.language].city);
    },
  },
  { name: 'setup-consent', open: openConsent },
  { name: 'setup-new-child', open: openNewChild },
  { name: 'setup-children', open: openChildren },
  {
    name: 'setup-recovery-code',
    async open(scene) {
      await openChildren(scene);
      await press(scene, 'common.continue');
      await arriveAt(scene, 'account.recovery.title');
    },
  },
  { name: 'sign-in-invite', open: (scene) => press(scene, 'account.code.invite.title') },
  {
    name: 'sign-in-profile',
    hasOwnFamily: {},
    async open(scene) {
      const { code } = await scene.family.parent.unlocked.post('/invites', { role: 'nanny' });
      await press(scene, 'account.code.invite.title');
      await fill(scene, 'account.code.invite.label', code);
      await press(scene, 'common.continue');
      await fill(scene, 'family.profile.name', NEWCOMERS[scene.language].parent);
    },
  },
  {
    name: 'sign-in-child',
    async open(scene) {
      await press(scene, 'account.code.child.title');
      await fill(scene, 'account.code.child.label', '4821 7730');
    },
  },
  {
    name: 'setup-child',
    hasOwnFamily: {},
    async open(scene) {
      const { parent, child } = scene.family;
      const { code } = await parent.unlocked.post(`/children/${child.id}/code`);
      await press(scene, 'account.code.child.title');
      await fill(scene, 'account.code.child.label', code);
      await press(scene, 'common.continue');
      await arriveAt(scene, 'account.recovery.child.heading');
    },
  },
  { name: 'sign-in-new-phone', open: (scene) => press(scene, 'account.code.recovery.title') },
];
