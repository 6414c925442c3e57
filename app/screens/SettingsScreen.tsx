import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPages } from '@/components/pages/TwoPages';
import { TopicList } from '@/components/settings/TopicList';
import { FIRST_TOPIC, TOPICS } from '@/components/settings/topics';
import { useSnapshot } from '@/hooks/use-snapshot';
import { useTwoPages } from '@/hooks/use-two-pages';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = useTwoPages();
  const actions = useSnapshot(({ me }) => me.can);
  const topics = TOPICS.filter(({ action }) => !action || actions.includes(action));
  const open = topics.find(({ name }) => name === pages.selectedId) ?? FIRST_TOPIC;

  return (
    <TwoPages
      pages={pages}
      title={t('common.tabs.settings')}
      list={
        <TopicList topics={topics} open={pages.isSplit ? open : undefined} onOpen={pages.select} />
      }
      detailTitle={t('common.tabs.settings')}
      detail={<open.Page />}
    />
  );
}
