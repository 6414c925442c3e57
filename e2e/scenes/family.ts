import { DEMO_LOGINS } from '../../dev/demo-logins';

/** Opens Family, then the page of a part in the demo family if given, then each named button. */
function inFamily(part = undefined, ...keys) {
  return async ({ page, t, language }) => {
    await page.getByRole('tab', { name: t('common.tabs.more') }).click();
    await page.getByRole('button', { name: t('common.more.family.text') }).click();
    const member = part ? [DEMO_LOGINS[language][part].name] : [];
    for (const name of [...member, ...keys.map((key) => t(key))]) {
      await page.getByRole('button', { name }).first().click();
    }
  };
}

function seeCode({ page, t }) {
  return page.getByRole('button', { name: t('common.copy') }).waitFor();
}

const openInvite = inFamily(undefined, 'family.add.title', 'family.add.adult.title');

export const scenes = [
  { name: 'family', who: 'parent', open: inFamily() },
  { name: 'family-for-driver', who: 'driver', open: inFamily() },
  { name: 'family-child', who: 'parent', open: inFamily('child') },
  { name: 'family-child-for-nanny', who: 'nanny', open: inFamily('child') },
  { name: 'family-adult', who: 'parent', open: inFamily('otherParent') },
  { name: 'family-note', who: 'parent', open: inFamily('child', 'family.notes.add') },
  {
    name: 'family-child-access',
    who: 'parent',
    async open(scene) {
      await inFamily('child')(scene);
      await scene.page.getByText(scene.t('family.access.signOut')).waitFor();
      await scene.page.getByText(scene.t('family.access.remove')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'family-removal', who: 'parent', open: inFamily('otherParent', 'family.access.remove') },
  {
    name: 'family-contact',
    who: 'parent',
    async open(scene) {
      const { contacts } = await scene.family.parent.snapshot();
      await inFamily()(scene);
      await scene.page.getByText(contacts[1].name).click();
    },
  },
  { name: 'family-invite', who: 'parent', open: openInvite },
  {
    name: 'family-invite-code',
    who: 'parent',
    hasOwnFamily: {},
    async open(scene) {
      await openInvite(scene);
      await scene.page.getByRole('radio', { name: scene.t('family.roles.nanny') }).click();
      await scene.page.getByRole('button', { name: scene.t('family.invite.make') }).click();
      await seeCode(scene);
    },
  },
  {
    name: 'family-child-code',
    who: 'parent',
    hasOwnFamily: {},
    async open(scene) {
      await inFamily('child', 'family.access.signIn', 'family.childCode.make')(scene);
      await seeCode(scene);
    },
  },
];
