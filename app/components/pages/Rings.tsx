import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PAGE_GAP } from '@/constants/layout';
import { themedStyles } from '@/hooks/use-theme';

const RING_WIDTH = 32;
const RING_HEIGHT = 11;
const RING_SPACING = 44;

/** The binding between two pages. `after` is where the left one ends. */
export function Rings({ after }: { readonly after: number }): ReactNode {
  const styles = useStyles();
  const [count, setCount] = useState(0);

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setCount(Math.floor(nativeEvent.layout.height / RING_SPACING))}
      style={[styles.binding, { left: after + (PAGE_GAP - RING_WIDTH) / 2 }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.ring} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  binding: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    justifyContent: 'space-around',
    pointerEvents: 'none',
  },
  ring: {
    width: RING_WIDTH,
    height: RING_HEIGHT,
    borderWidth: 2,
    borderRadius: RING_HEIGHT / 2,
    borderColor: colours.ringSide,
    borderTopColor: colours.ringTop,
    borderBottomColor: colours.ringBottom,
    backgroundColor: colours.shadow,
  },
}));
