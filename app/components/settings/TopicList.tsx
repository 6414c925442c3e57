import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import appConfig from '@/app.json';
import { Block } from '@/components/ui/Block';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useTopicSummaries } from '@/hooks/use-topic-summaries';

import { type Topic, TOPIC_GROUPS } from './topics';

interface Props {
  readonly topics: readonly Topic[];
  readonly open: Topic | undefined;
  readonly onOpen: (name: string) => void;
}

export function TopicList({ topics, open, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const summaries = useTopicSummaries();

  return (
    <RuledScroll>
      {TOPIC_GROUPS.map((group) => (
        <Fragment key={group}>
          <SectionLabel label={t(`settings.groups.${group}`)} />
          {topics
            .filter((topic) => topic.group === group)
            .map((topic) => (
              <Row
                key={topic.name}
                icon={topic.icon}
                title={t(`settings.topics.${topic.name}`)}
                subtitle={summaries[topic.name]}
                trailing={!open && <Icon name="chevron-right" />}
                isSelected={topic === open}
                onPress={() => onOpen(topic.name)}
              />
            ))}
        </Fragment>
      ))}
      <Block>
        <Text variant="secondary" tone="muted">
          {t('settings.version', { version: appConfig.expo.version })}
        </Text>
      </Block>
    </RuledScroll>
  );
}
