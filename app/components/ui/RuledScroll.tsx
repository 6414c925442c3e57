import type { PropsWithChildren, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useRefresh } from '@/hooks/use-refresh';

import { RuledLines } from './RuledLines';

/** A page of a bounded length: it scrolls, refreshes on a pull, and is ruled to the foot. */
export function RuledScroll({ children }: PropsWithChildren): ReactNode {
  const refresh = useRefresh();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refresh} />}
    >
      {children}
      <RuledLines />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
