export const scenes = [
  {
    name: 'more',
    who: 'parent',
    open: ({ page, t }) => page.getByRole('tab', { name: t('common.tabs.more') }).click(),
  },
];
