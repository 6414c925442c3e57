import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BAR_TEXT_SCALE, RADIUS, type WashTone } from '@/constants/theme';
import { useColours } from '@/hooks/use-theme';

import { Text } from './Text';

interface Props {
  readonly label: string;
  readonly tone: WashTone;
}

/** A state in a word or two. */
export function Badge({ label, tone }: Props): ReactNode {
  const backgroundColor = useColours()[`${tone}Wash`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text
        variant="smallStrong"
        tone={tone === 'accent' ? 'text' : tone}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.chip },
});
