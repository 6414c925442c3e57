import type { Change, Proposal } from '@pencilled/core/proposals';
import type { Reason } from '@pencilled/core/remarks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Quote } from '@/components/ui/Quote';
import { Text } from '@/components/ui/Text';
import { useCardWords } from '@/hooks/use-card-words';
import { useSnapshot } from '@/hooks/use-snapshot';
import { joinDetails } from '@/utils/names';

import { ChangeSummary } from './ChangeSummary';

interface Props {
  readonly proposal: Proposal;
  /** As it would be approved now. */
  readonly change: Change;
}

/** What a card proposes, the words that it comes from, and why it is here. */
export function CardFace({ proposal, change }: Props): ReactNode {
  const { sourcePhrase, remarks, createdBy, authorId } = proposal;
  const { t } = useTranslation();
  const words = useCardWords();
  const isMine = useSnapshot(({ me }) => me.id === authorId);

  function describe(reason: Reason): string {
    const name = words.nameOf(reason.childId);
    if (reason.kind === 'named') return t('cards.reasons.named', { name });
    return t('cards.reasons.inClass', { name, className: reason.className });
  }

  const author = { name: words.nameOf(authorId) };
  const footnote = joinDetails(
    ...(proposal.sourceItemId ? remarks.reasons.map(describe) : []),
    !isMine && t(createdBy === 'member' ? 'cards.suggestedBy' : 'cards.sentBy', author),
  );

  return (
    <View style={styles.face}>
      <ChangeSummary change={change} />
      {sourcePhrase !== '' && <Quote phrase={sourcePhrase} />}
      {footnote !== '' && (
        <Text variant="secondary" tone="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ face: { gap: 8 } });
