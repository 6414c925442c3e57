import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Gives a page's margins to whatever is not a row: text, banners, notes and buttons. */
export function Block({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.block}>{children}</View>;
}

const styles = StyleSheet.create({
  block: { gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
});
