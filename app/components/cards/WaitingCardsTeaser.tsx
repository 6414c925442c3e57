import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCardWords } from '@/hooks/use-card-words';
import { useRecentlyDecided } from '@/hooks/use-cards';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import { useTwoPages } from '@/hooks/use-two-pages';
import { joinDetails } from '@/utils/names';

const CARDS_ID = 'cards';

/** Today's way to the waiting cards or, for a nanny or a child, to what became of theirs. */
export function WaitingCardsTeaser(): ReactNode {
  const { t } = useTranslation();
  const words = useCardWords();
  const { select, selectedId } = useTwoPages();
  const mayDecide = useCan('decideProposals');
  const pending = useSnapshot(({ proposals }) => proposals);
  const [lastDecided] = useRecentlyDecided(useCan('proposeEvents'));

  if (pending.length === 0) {
    if (mayDecide || !lastDecided) return null;
    const outcome = t(lastDecided.status === 'approved' ? 'cards.approved' : 'cards.rejected');
    return (
      <Row
        icon="note-check-outline"
        title={t('cards.page.mine')}
        subtitle={joinDetails(words.title(lastDecided.change), outcome)}
        trailing={<Icon name="chevron-right" />}
        isSelected={selectedId === CARDS_ID}
        onPress={() => select(CARDS_ID)}
      />
    );
  }

  const count = pending.length;
  const [source, ...others] = new Set(pending.map(words.source));
  return (
    <Touchable onPress={() => select(CARDS_ID)} style={styles.teaser}>
      <StickyNote>
        <View style={styles.line}>
          <Icon name="pencil" tone="text" />
          <View style={styles.words}>
            <Text variant="strong">
              {t(mayDecide ? 'common.cardsWaiting' : 'cards.teaser.mine', { count })}
            </Text>
            <Text variant="secondary" tone="muted">
              {others.length > 0 ? t('cards.teaser.andMore', { source }) : source}
            </Text>
          </View>
          <Icon name="chevron-right" tone="text" />
        </View>
      </StickyNote>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  teaser: {
    marginHorizontal: 16,
    marginTop: 20,
    marginBottom: 8,
    transform: [{ rotate: '-1deg' }],
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
