import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { READABLE_WIDTH } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';

interface Point {
  readonly icon: IconName;
  readonly title: string;
  readonly text: string;
}

const DISC_SIZE = 36;

/** An explanation in a few short parts, each beside its icon. */
export function Points({ points }: { readonly points: readonly Point[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.points}>
      {points.map(({ icon, title, text }) => (
        <View key={title} style={styles.point}>
          <View style={styles.disc}>
            <Icon name={icon} size={20} tone="accent" />
          </View>
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Text variant="secondary" tone="muted">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  points: { gap: 16, maxWidth: READABLE_WIDTH },
  point: { flexDirection: 'row', gap: 12 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accentWash,
  },
  words: { flex: 1 },
}));
