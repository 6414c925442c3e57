import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeading } from '@/components/ui/PageHeading';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { type TopicName, useTopicSummaries } from '@/hooks/use-topic-summaries';

interface Props extends PropsWithChildren {
  readonly name: TopicName;
}

export function TopicPage({ name, children }: Props): ReactNode {
  const { t } = useTranslation();
  const summaries = useTopicSummaries();
  return (
    <RuledScroll>
      <PageHeading title={t(`settings.topics.${name}`)} subtitle={summaries[name]} />
      {children}
    </RuledScroll>
  );
}
