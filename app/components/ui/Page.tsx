import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

interface Props extends ViewProps {
  /** The right-hand page of an open diary has rings in place of the accent edge. */
  readonly hasEdge?: boolean;
}

export function Page({ hasEdge = true, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.page, hasEdge && styles.edge, style]} />;
}

const useStyles = themedStyles((colours) => ({
  page: {
    overflow: 'hidden',
    borderRadius: RADIUS.page,
    backgroundColor: colours.page,
    boxShadow: `0 1px 4px ${colours.shadow}`,
  },
  edge: { borderLeftWidth: 4, borderLeftColor: colours.accent },
}));
