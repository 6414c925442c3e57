import type { Card, Proposal } from '@pencilled/core/proposals';
import type { Mention } from '@pencilled/core/remarks';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RuledList } from '@/components/ui/RuledList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { type LetterLine, letterLines } from '@/utils/letter-lines';

import { ApproveAllButton } from './ApproveAllButton';
import { TALL_ROWS } from './card-list';
import { DismissRestButton } from './DismissRestButton';
import { GroupAudience } from './GroupAudience';
import { MentionRow } from './MentionRow';
import { ProposalCard } from './ProposalCard';

interface Props {
  readonly itemId: string;
  readonly proposals: readonly Proposal[];
  readonly mentions: readonly Mention[];
  readonly onShowQuote?: (quote: Pick<Card, 'sourcePhrase' | 'phraseStart'>) => void;
  readonly header?: ReactElement;
  /** Shown when the letter has neither a card nor a mention. */
  readonly empty?: ReactElement;
}

/** A letter's cards, as a list that fills its page. */
export function LetterCards(props: Props): ReactNode {
  const { itemId, proposals, mentions, onShowQuote, header, empty } = props;
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);

  function renderLine(line: LetterLine): ReactElement {
    switch (line.kind) {
      case 'label':
        return (
          <>
            <SectionLabel label={t(`cards.groups.${line.group}`)}>
              <ApproveAllButton proposals={line.group === 'family' ? proposals : line.cards} />
            </SectionLabel>
            <GroupAudience proposals={line.cards} />
          </>
        );
      case 'card':
        return <ProposalCard proposal={line.proposal} onShowQuote={onShowQuote} />;
      case 'fold':
        return (
          <Row
            title={t('cards.groups.otherClasses')}
            subtitle={t('cards.count', { count: line.count })}
            trailing={<Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} />}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        );
      case 'dismissal':
        return <DismissRestButton proposals={proposals} />;
      case 'mention':
        return <MentionRow itemId={itemId} mention={line.mention} />;
    }
  }

  return (
    <RuledList
      {...TALL_ROWS}
      data={letterLines(proposals, mentions, isUnfolded)}
      renderItem={({ item }) => renderLine(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
