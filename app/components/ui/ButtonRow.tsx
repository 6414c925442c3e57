import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons or chips side by side. They wrap when the language or the text size needs it. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
