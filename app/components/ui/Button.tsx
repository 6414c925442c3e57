import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles, useColours } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `link` passes contrast on a page only. On the desk or a note, take `plain` or `quiet`. */
const TONES = {
  primary: 'onAccent',
  outline: 'accent',
  link: 'accent',
  plain: 'text',
  quiet: 'muted',
  danger: 'danger',
} as const;

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly kind?: keyof typeof TONES;
  readonly icon?: IconName;
  readonly isBusy?: boolean;
  readonly disabled?: boolean;
  readonly goesAway?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, kind = 'primary', icon, isBusy, disabled, goesAway, style } = props;
  const styles = useStyles();
  const tone = TONES[kind];
  const colour = useColours()[tone];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      goesAway={goesAway}
      onPress={onPress}
      style={[styles.button, styles[kind], style]}
    >
      {isBusy && <ActivityIndicator size="small" color={colour} />}
      {icon && !isBusy && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colours.accent },
  outline: {
    paddingVertical: 11,
    borderWidth: 1,
    borderColor: colours.accent,
    backgroundColor: colours.page,
  },
  link: { paddingHorizontal: 8 },
  plain: { paddingHorizontal: 8 },
  quiet: { paddingHorizontal: 8 },
  danger: { backgroundColor: colours.dangerWash },
}));
