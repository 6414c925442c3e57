import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { PageHeading } from '@/components/ui/PageHeading';
import { Row } from '@/components/ui/Row';
import { RuledList } from '@/components/ui/RuledList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCardWords } from '@/hooks/use-card-words';
import { useRecentlyDecided, useWaitingCards } from '@/hooks/use-cards';
import { useCan } from '@/hooks/use-snapshot';
import { goTo } from '@/stores/navigation-store';
import { type WaitingLine, waitingLines } from '@/utils/waiting-lines';

import { ApproveAllButton } from './ApproveAllButton';
import { TALL_ROWS } from './card-list';
import { GroupAudience } from './GroupAudience';
import { ProposalCard } from './ProposalCard';

/** A page of every card that waits for this parent, or of a nanny's or a child's own. */
export function WaitingCards(): ReactNode {
  const { t } = useTranslation();
  const words = useCardWords();
  const whose = useCan('decideProposals') ? 'family' : 'mine';
  const decided = useRecentlyDecided(useCan('readSourcePhrases'));
  const lines = waitingLines(useWaitingCards(decided), decided);

  function renderLine(line: WaitingLine): ReactElement {
    switch (line.kind) {
      case 'source':
        return (
          <SectionLabel label={words.source(line.first)}>
            <ApproveAllButton proposals={line.cards} />
          </SectionLabel>
        );
      case 'audience':
        return <GroupAudience proposals={line.cards} />;
      case 'card':
        return <ProposalCard proposal={line.proposal} />;
      case 'otherClasses':
        return (
          <Row
            title={t('cards.groups.otherClasses')}
            subtitle={t('cards.count', { count: line.count })}
            trailing={<Icon name="chevron-right" />}
            onPress={() => goTo('inbox', line.itemId)}
          />
        );
      case 'decided':
        return <SectionLabel label={t('cards.groups.decided')} />;
    }
  }

  return (
    <RuledList
      {...TALL_ROWS}
      data={lines}
      renderItem={({ item }) => renderLine(item)}
      ListHeaderComponent={<PageHeading title={t(`cards.page.${whose}`)} />}
      ListEmptyComponent={
        <Notice
          icon="note-check-outline"
          title={t('cards.empty.title')}
          text={t(`cards.empty.${whose}`)}
        />
      }
    />
  );
}
