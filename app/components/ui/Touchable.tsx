import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { isSlip, watchForSlip } from '@/utils/double-tap';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly onPress: () => void;
  /** A tap takes this control away. A double tap must not reach what slides into its place. */
  readonly goesAway?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: a button unless it is given another role, dimmed while pressed. */
export function Touchable(props: Props): ReactNode {
  const { onPress, goesAway, style, role = 'button', ...pressable } = props;

  function press(event: GestureResponderEvent): void {
    if (isSlip(event)) return;
    if (goesAway) watchForSlip(event);
    onPress();
  }

  return (
    <Pressable
      {...pressable}
      role={role}
      onPress={press}
      style={({ pressed }) => [style, (pressed || pressable.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
