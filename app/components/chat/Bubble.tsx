import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { READABLE_WIDTH } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

interface Props extends PropsWithChildren {
  readonly from: 'me' | 'member' | 'assistant';
}

export function Bubble({ from, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={from === 'me' ? styles.right : styles.left}>
      <View style={[styles.bubble, styles[from]]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  left: { flexDirection: 'row', paddingLeft: 12, paddingRight: 40 },
  right: { flexDirection: 'row', justifyContent: 'flex-end', paddingLeft: 40, paddingRight: 12 },
  bubble: {
    flexShrink: 1,
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.chip,
  },
  me: { backgroundColor: colours.accentWash },
  member: { borderWidth: 1.5, borderColor: colours.line },
  assistant: { backgroundColor: colours.desk },
}));
