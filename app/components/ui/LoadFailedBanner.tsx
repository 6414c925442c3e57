import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Block } from './Block';

interface Props {
  readonly query: Pick<UseQueryResult, 'error' | 'refetch'>;
  readonly text: string;
}

/** Says that one part of a page could not be loaded. Otherwise it draws nothing. */
export function LoadFailedBanner({ query, text }: Props): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return null;
  const retry = { label: t('common.retry'), onPress: () => void query.refetch() };
  return (
    <Block>
      <Banner tone="warning" icon="cloud-off-outline" text={text} actions={[retry]} />
    </Block>
  );
}
