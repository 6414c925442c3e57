import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/hooks/use-theme';

import { Text } from './Text';

interface Props extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
}

/** The top of a page, over its accent rule. Children stand at the right. */
export function PageHeading({ title, subtitle, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: 12,
    marginHorizontal: 16,
    paddingTop: 16,
    paddingBottom: 8,
    borderBottomWidth: 2,
    borderBottomColor: colours.accent,
  },
  words: { flexShrink: 1 },
}));
