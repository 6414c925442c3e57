import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { goTo } from '@/stores/navigation-store';
import { hasFlag, isComplete, lacksAudience, type Review } from '@/utils/card-review';

interface Props {
  readonly review: Review;
  readonly isBusy: boolean;
  readonly onApprove: (review: Review) => void;
  readonly onEdit: (review: Review) => void;
  readonly onReject: () => void;
}

/** Approve opens the editor when a field is missing that the card cannot ask for itself. */
export function CardActions({ review, isBusy, onApprove, onEdit, onReject }: Props): ReactNode {
  const { change } = review;
  const { t } = useTranslation();
  const waiting = review.flags.find((flag) => flag.kind === 'eventWaiting');
  const canApply = !waiting && !hasFlag(review, 'eventGone');
  const hasFields = change.kind !== 'cancelEvent' || change.dates.length > 1;
  const isDouble = hasFlag(review, 'alreadyInCalendar');

  return (
    <View style={styles.actions}>
      <View style={styles.lesser}>
        <Button
          kind="quiet"
          label={t('cards.reject')}
          disabled={isBusy}
          goesAway
          onPress={onReject}
        />
        {canApply && hasFields && (
          <Button
            kind="plain"
            label={t('common.edit')}
            disabled={isBusy}
            onPress={() => onEdit(review)}
          />
        )}
      </View>
      {waiting && (
        <Button
          kind="outline"
          label={t('cards.openWaiting')}
          onPress={() => goTo('inbox', waiting.itemId)}
          style={styles.approve}
        />
      )}
      {canApply && (
        <Button
          kind={isDouble ? 'outline' : 'primary'}
          icon={isDouble ? undefined : 'check'}
          label={t(isDouble ? 'cards.addAnyway' : 'cards.approve')}
          disabled={isBusy || lacksAudience(change)}
          goesAway
          onPress={() => (isComplete(change) ? onApprove(review) : onEdit(review))}
          style={styles.approve}
        />
      )}
    </View>
  );
}

/** The lesser buttons take the spare room, so Approve widens only on a line of its own. */
const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 4 },
  lesser: {
    flexGrow: 1000,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginLeft: -8,
  },
  approve: { flexGrow: 1, paddingHorizontal: 12 },
});
