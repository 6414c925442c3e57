/** Opens Settings, then presses each named button. */
function inSettings(...keys) {
  return async ({ page, t }) => {
    await page.getByRole('tab', { name: t('common.tabs.more') }).click();
    for (const key of ['common.more.settings.title', ...keys]) {
      await page
        .getByRole('button', { name: t(key) })
        .first()
        .click();
    }
  };
}

export const scenes = [
  { name: 'account-recovery', who: 'parent', open: inSettings('settings.topics.recovery') },
  { name: 'account-leaving', who: 'parent', open: inSettings('settings.topics.leaving') },
  {
    name: 'account-deletion',
    who: 'nanny',
    open: inSettings('settings.topics.leaving', 'account.leaving.deleteAccount'),
  },
  {
    name: 'account-sign-out',
    who: 'parent',
    hasOwnFamily: {},
    async open({ page, t }) {
      const keys = ['settings.topics.leaving', 'account.signOut.title', 'account.recovery.make'];
      await inSettings(...keys)({ page, t });
      await page.getByRole('button', { name: t('common.copy') }).waitFor();
    },
  },
];
