import type { Proposal } from '@pencilled/core/proposals';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProposalCard } from '@/components/cards/ProposalCard';
import { READABLE_WIDTH } from '@/constants/layout';

export function InlineCards({ cards }: { readonly cards: readonly Proposal[] }): ReactNode {
  return cards.map((card) => (
    <View key={card.id} style={styles.card}>
      <ProposalCard proposal={card} />
    </View>
  ));
}

const styles = StyleSheet.create({ card: { maxWidth: READABLE_WIDTH } });
