import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, TOUCH_TARGET } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly tone?: Tone;
  readonly disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
