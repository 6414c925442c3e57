import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READABLE_WIDTH, SPLIT_WIDTH } from '@/constants/layout';
import { BAR_TEXT_SCALE, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetFrameProps extends PropsWithChildren {
  readonly title: string;
  readonly onClose: () => void;
}

const RISE = 48;
const RISE_MS = 160;

/** Rises from the bottom of a phone, and is centred when wide. It is open while it is mounted. */
export function SheetFrame({ title, onClose, children }: SheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useWindowDimensions().width >= SPLIT_WIDTH;

  const offset = useSharedValue(RISE);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: RISE_MS })), [offset]);

  const placement = isWide
    ? [styles.floating, { marginBottom: bottom + 12 }]
    : { paddingBottom: bottom };

  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isWide && styles.centred]}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.sheet, { marginTop: top + 12 }, placement, rising]}>
          <View style={styles.header}>
            <Text
              variant="heading"
              role="heading"
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colours.scrim,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.page,
  },
  floating: { width: READABLE_WIDTH, borderRadius: RADIUS.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    paddingTop: 8,
    paddingLeft: 16,
  },
  title: { flex: 1 },
}));
