import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

/** For whatever waits for approval, and nothing else. */
export function StickyNote({ style, children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.note, style]}>
      <View style={styles.band} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  note: {
    overflow: 'hidden',
    borderRadius: RADIUS.note,
    backgroundColor: colours.note,
    boxShadow: `0 2px 4px ${colours.shadow}`,
  },
  band: { height: 8, backgroundColor: colours.noteBand },
  body: { gap: 8, padding: 12 },
}));
