import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READABLE_WIDTH } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { hideToast, useToast } from '@/stores/toast-store';

import { Text } from './Text';

const SHORTEST_MS = 2_500;
const MS_PER_CHARACTER = 45;

/** It hangs from the top, where neither the keyboard nor the bar can cover it. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, SHORTEST_MS + toast.text.length * MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.strip, { top: top + 8 }]}>
      <View style={styles.toast}>
        <Text variant="secondary" tone="page" role="alert">
          {toast.text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.button,
    backgroundColor: colours.text,
    boxShadow: `0 4px 12px ${colours.shadow}`,
  },
}));
