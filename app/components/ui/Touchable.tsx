import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: a button unless it is given another role, dimmed while pressed. */
export function Touchable({ onPress, style, role = 'button', ...props }: Props): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
