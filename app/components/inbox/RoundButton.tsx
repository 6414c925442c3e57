import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useColours } from '@/hooks/use-theme';

interface Props {
  readonly icon: IconName;
  readonly label: string;
  readonly size: number;
  readonly tone?: 'accent' | 'danger';
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

/** Records, stops, plays or pauses. */
export function RoundButton({ icon, label, size, tone = 'accent', ...press }: Props): ReactNode {
  const disc = { width: size, height: size, backgroundColor: useColours()[tone] };
  return (
    <Touchable {...press} aria-label={label} style={[styles.button, disc]}>
      <Icon name={icon} size={size / 2} tone="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: '50%' },
});
