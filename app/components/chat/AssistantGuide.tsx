import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { PageHeading } from '@/components/ui/PageHeading';
import { Row } from '@/components/ui/Row';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { goTo } from '@/stores/navigation-store';
import { NOTES_PAGE } from '@/utils/citations';

const EXAMPLES = [
  { name: 'day', icon: 'calendar-search' },
  { name: 'event', icon: 'calendar-plus' },
  { name: 'reminder', icon: 'bell-plus-outline' },
  { name: 'note', icon: 'note-plus-outline' },
] as const;

interface Props {
  /** Writes an example into the draft, and sends nothing. */
  readonly onChoose: (text: string) => void;
}

export function AssistantGuide({ onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <RuledScroll>
      <PageHeading title={t('chat.guide.title')} subtitle={t('chat.guide.text')} />
      {EXAMPLES.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`chat.examples.${name}.text`)}
          subtitle={t(`chat.examples.${name}.result`)}
          onPress={() => onChoose(t(`chat.examples.${name}.text`))}
        />
      ))}
      <SectionLabel label={t('chat.guide.memory')} />
      <Row
        icon="lightbulb-outline"
        title={t('chat.guide.notes')}
        subtitle={t('chat.guide.notesText')}
        trailing={<Icon name="chevron-right" />}
        onPress={() => goTo('assistant', NOTES_PAGE)}
      />
    </RuledScroll>
  );
}
