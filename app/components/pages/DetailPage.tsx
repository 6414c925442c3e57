import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Page } from '@/components/ui/Page';
import { PAGE_MARGIN } from '@/constants/layout';

interface Props extends PropsWithChildren {
  readonly width: number;
  readonly place: 'beside' | 'over' | 'away';
  readonly onClose: () => void;
}

const SLIDE = { duration: 200 };
const EDGE_WIDTH = 28;
const SWIPE_START = 12;
/** A swipe closes the page if, carried on for this long, it would pass the middle. */
const GLIDE_SECONDS = 0.2;

/** The right-hand page. Narrow, it slides in over the list, and iOS's edge swipe slides it out. */
export function DetailPage({ width, place, onClose, children }: Props): ReactNode {
  const shareOutOfView = useSharedValue(place === 'away' ? 1 : 0);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: shareOutOfView.get() * width }],
  }));

  useLayoutEffect(() => {
    if (place === 'over') shareOutOfView.set(withTiming(0, SLIDE));
    else shareOutOfView.set(place === 'away' ? 1 : 0);
  }, [place, shareOutOfView]);

  const edgeSwipe = Gesture.Pan()
    .withTestId('edge-swipe')
    .enabled(place === 'over' && Platform.OS === 'ios')
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(SWIPE_START)
    .failOffsetY([-SWIPE_START, SWIPE_START])
    .onUpdate(({ translationX }) => shareOutOfView.set(Math.max(0, translationX) / width))
    .onEnd(({ translationX, velocityX }, isFinished) => {
      const closes = isFinished && translationX + velocityX * GLIDE_SECONDS > width / 2;
      shareOutOfView.set(withTiming(closes ? 1 : 0, SLIDE, () => closes && scheduleOnRN(onClose)));
    });

  return (
    <GestureDetector gesture={edgeSwipe}>
      <Animated.View aria-hidden={place === 'away'} style={[styles.sheet, styles[place], sliding]}>
        <Page
          hasEdge={place !== 'beside'}
          style={[styles.page, { width }, place === 'beside' && styles.bound]}
        >
          {children}
        </Page>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', top: 0, right: 0, bottom: 0, paddingRight: PAGE_MARGIN },
  beside: { paddingLeft: 0 },
  // It reaches the screen's edge, where a swipe begins.
  over: { paddingLeft: PAGE_MARGIN },
  // With `display: none`, iOS would drop its views and their scroll positions.
  away: { opacity: 0, pointerEvents: 'none' },
  page: { flex: 1 },
  bound: { paddingLeft: 8 },
});
