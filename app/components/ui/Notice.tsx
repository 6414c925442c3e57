import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { themedStyles } from '@/hooks/use-theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  readonly icon: IconName;
  readonly title: string;
  /** What to do next. */
  readonly text: string;
  readonly action?: ButtonProps;
}

const DISC_SIZE = 88;

/** Fills a page that is empty, locked or out of reach. */
export function Notice({ icon, title, text, action, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
      <View style={styles.column}>
        <View style={styles.disc}>
          <Icon name={icon} size={44} tone="accent" />
        </View>
        <Text variant="heading" role="heading" style={styles.centred}>
          {title}
        </Text>
        <Text tone="muted" style={styles.centred}>
          {text}
        </Text>
        {children}
        {action && <Button {...action} style={styles.action} />}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  column: { width: '100%', maxWidth: 340, gap: 12 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
    backgroundColor: colours.accentWash,
  },
  centred: { textAlign: 'center' },
  action: { minWidth: 200, alignSelf: 'center', marginTop: 8 },
}));
