import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROW_HEIGHT, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  /** For a screen reader, where the row says more than its words do. */
  readonly label?: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly isSelected?: boolean;
  readonly onPress?: () => void;
}

/** One ruled line of a page. */
export function Row(props: Props): ReactNode {
  const { title, subtitle, label, tone, icon, leading, trailing, isSelected, onPress } = props;
  const styles = useStyles();

  const line = (
    <View style={styles.line}>
      {icon && <Icon name={icon} tone={tone} />}
      {leading}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );

  if (!onPress) return line;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={isSelected && styles.selected}
    >
      {line}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  words: { flex: 1 },
  selected: { backgroundColor: colours.accentWash },
}));
