import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A member's colour, beside their name. */
export function Dot({ colour }: { readonly colour: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: colour }]} />;
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: 5 } });
