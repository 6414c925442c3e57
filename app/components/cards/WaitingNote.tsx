import type { Proposal } from '@pencilled/core/proposals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AudienceChoices } from '@/components/calendar/AudienceChoices';
import { Field } from '@/components/form/Field';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCardWords } from '@/hooks/use-card-words';
import { useIsWaitingToSync } from '@/hooks/use-outbox';
import { useCan, useDerived } from '@/hooks/use-snapshot';
import { chooseAudience, useChosenAudiences } from '@/stores/cards-store';
import { lacksAudience, type Review, reviewCard } from '@/utils/card-review';

import { CardActions } from './CardActions';
import { CardFace } from './CardFace';
import { CardWarnings } from './CardWarnings';
import { ParentsWillSee } from './ParentsWillSee';

interface Props {
  readonly proposal: Proposal;
  readonly isBusy: boolean;
  readonly onApprove: (review: Review) => void;
  readonly onEdit: (review: Review) => void;
  readonly onReject: () => void;
  readonly onShowQuote?: () => void;
}

export function WaitingNote({ proposal, onShowQuote, ...actions }: Props): ReactNode {
  const { id, isPrivate } = proposal;
  const { t } = useTranslation();
  const words = useCardWords();
  const mayDecide = useCan('decideProposals') || isPrivate;
  const isUnsent = useIsWaitingToSync(id);
  const audience = useChosenAudiences((chosen) => chosen[id]);
  const review = useDerived((present) => reviewCard(proposal, present, audience));

  const { change } = review;
  const asksWho = audience !== undefined || lacksAudience(change);
  const face = <CardFace proposal={proposal} change={change} />;

  return (
    <StickyNote
      role="group"
      aria-label={t('cards.label', { title: words.title(change) })}
      style={styles.note}
    >
      {onShowQuote && proposal.phraseStart !== null ? (
        <Touchable accessibilityHint={t('cards.showQuote')} onPress={onShowQuote}>
          {face}
        </Touchable>
      ) : (
        face
      )}
      <CardWarnings review={review} />
      {isPrivate && <ParentsWillSee />}
      {mayDecide && 'event' in change && asksWho && (
        <Field label={t('cards.whoFor')}>
          <AudienceChoices
            value={change.event}
            onChange={(chosen) => chooseAudience([id], chosen)}
          />
        </Field>
      )}
      {mayDecide ? (
        <CardActions {...actions} review={review} />
      ) : (
        <Text variant="control" tone="muted">
          {t(isUnsent ? 'sync.waitingToSync' : 'cards.waitingForParent')}
        </Text>
      )}
    </StickyNote>
  );
}

const styles = StyleSheet.create({ note: { marginHorizontal: 12, marginVertical: 6 } });
