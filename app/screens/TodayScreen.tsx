import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnePage } from '@/components/pages/OnePage';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  return <OnePage title={t('common.tabs.today')} />;
}
