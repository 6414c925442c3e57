import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/IconButton';
import { dragged, WHOLE_PAGE, zoomed } from '@/utils/zoom';

const BUTTON_STEP = 1.5;
const DOUBLE_TAP_STEP = 2.5;

/** Zooms by pinch, double tap or buttons, and moves by drag. */
export function Zoomable({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const zoom = useSharedValue(WHOLE_PAGE);
  const frame = useSharedValue({ width: 0, height: 0 });
  const placement = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(zoomed(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame.get()));
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(dragged(zoom.get(), { x: changeX, y: changeY }, frame.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const closer = zoomed(WHOLE_PAGE, DOUBLE_TAP_STEP, { x, y }, frame.get());
      zoom.set(zoom.get().scale > 1 ? WHOLE_PAGE : closer);
    });

  function zoomAtMiddle(factor: number): void {
    const { width, height } = frame.get();
    zoom.set(zoomed(zoom.get(), factor, { x: width / 2, y: height / 2 }, frame.get()));
  }

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)} style={styles.frame}>
          <Animated.View style={[styles.page, placement]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon="magnify-minus-outline"
          label={t('capture.pages.zoomOut')}
          onPress={() => zoomAtMiddle(1 / BUTTON_STEP)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('capture.pages.zoomIn')}
          onPress={() => zoomAtMiddle(BUTTON_STEP)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: 24, paddingVertical: 4 },
});
