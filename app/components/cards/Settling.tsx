import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

interface Props extends PropsWithChildren {
  readonly isAnimated: boolean;
}

const SETTLE = { duration: 450 };
const EXTRA_HEIGHT = 0.6;

/** Reanimated skips this under reduced motion. */
function FadingPaper(): ReactNode {
  const styles = useStyles();
  const left = useSharedValue(1);
  const fading = useAnimatedStyle(() => ({
    opacity: left.get(),
    transform: [{ scaleY: 1 + left.get() * EXTRA_HEIGHT }],
  }));
  useEffect(() => left.set(withTiming(0, SETTLE)), [left]);

  return <Animated.View style={[StyleSheet.absoluteFill, styles.paper, fading]} />;
}

/** The note's paper shrinks to the row and fades, leaving its words on the page. */
export function Settling({ isAnimated, children }: Props): ReactNode {
  return (
    <View>
      {isAnimated && <FadingPaper />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  paper: {
    marginHorizontal: 12,
    borderRadius: RADIUS.note,
    backgroundColor: colours.note,
    transformOrigin: 'top',
    pointerEvents: 'none',
  },
}));
