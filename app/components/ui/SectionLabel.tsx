import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface Props extends PropsWithChildren {
  readonly label: string;
}

/** Spaced capitals over a group of rows. Children stand at the right. */
export function SectionLabel({ label, children }: Props): ReactNode {
  return (
    <View style={styles.label}>
      <Text variant="capitals" tone="muted" role="heading">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: 16,
    marginTop: 8,
  },
});
