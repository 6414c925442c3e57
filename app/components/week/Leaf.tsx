import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { themedStyles } from '@/hooks/use-theme';

/** A step is 1 for forwards, -1 for back, or 0 for neither. */
interface Props extends PropsWithChildren {
  readonly width: number;
  /** A higher leaf covers a lower one. At 0 it is out of sight. */
  readonly level: number;
  /** Whether this is the page to read and touch, even while another still turns above it. */
  readonly isOpen: boolean;
  readonly turnedBy: number;
  /** A swipe has lifted the leaf, so its neighbour must lie beneath. */
  readonly onLift: (step: number) => void;
  /** A swipe has gone far enough to turn the leaf. */
  readonly onSwipe: (step: number) => void;
  readonly onOutOfSight: () => void;
}

const TURN = { duration: 240 };
const SWIPE_START = 16;
/** A swipe turns the page if, carried on for this long, it would cross this share of it. */
const GLIDE_SECONDS = 0.2;
const SHARE_TO_TURN = 0.3;

/** A page that turns about its edge, under a finger or by itself. */
export function Leaf(props: Props): ReactNode {
  const { width, level, isOpen, turnedBy, onLift, onSwipe, onOutOfSight, children } = props;
  const styles = useStyles();
  const isStill = useReducedMotion();
  const turn = useSharedValue(0);
  const turning = useAnimatedStyle(() => {
    const hinge = (-Math.sign(turn.get()) * width) / 2;
    return {
      transform: [
        { perspective: 4 * width },
        { translateX: hinge },
        { rotateY: `${isStill ? 0 : -90 * turn.get()}deg` },
        { translateX: -hinge },
      ],
    };
  });

  const leave = useEffectEvent(onOutOfSight);
  useEffect(() => {
    const finish = (): void => leave();
    turn.set(
      withTiming(turnedBy, TURN, (isDone) => isDone && turnedBy !== 0 && scheduleOnRN(finish)),
    );
  }, [turnedBy, turn]);

  const swipe = Gesture.Pan()
    .withTestId(isOpen ? 'week-swipe' : '')
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .failOffsetY([-SWIPE_START, SWIPE_START])
    .onUpdate(({ translationX }) => {
      if (!isOpen) return;
      const share = Math.max(-1, Math.min(1, -translationX / width));
      if (Math.sign(share) !== Math.sign(turn.get())) scheduleOnRN(onLift, Math.sign(share));
      turn.set(share);
    })
    .onEnd(({ translationX, velocityX }) => {
      if (!isOpen) return;
      const step = -Math.sign(translationX);
      const turns = -step * (translationX + velocityX * GLIDE_SECONDS) > width * SHARE_TO_TURN;
      if (turns) scheduleOnRN(onSwipe, step);
      else turn.set(withTiming(0, TURN));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View
        aria-hidden={!isOpen}
        style={[
          styles.paper,
          { zIndex: level },
          level === 0 && styles.unseen,
          turnedBy !== 0 && styles.leaving,
          turning,
        ]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colours) => ({
  paper: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colours.page,
    boxShadow: `0 0 16px ${colours.shadow}`,
  },
  // With `display: none`, its views would be made and laid out only at the tap.
  unseen: { opacity: 0 },
  leaving: { pointerEvents: 'none' },
}));
