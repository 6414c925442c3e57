import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWallClock } from '@/hooks/use-days';
import { themedStyles } from '@/hooks/use-theme';
import { heightAt, type HourScale } from '@/utils/day-layout';
import { minutesOf } from '@/utils/minutes';

interface Props {
  readonly scale: HourScale;
  readonly left: number;
  readonly width: number;
}

/** Crosses today's column at the present time, while that is on the scale. */
export function NowLine({ scale, left, width }: Props): ReactNode {
  const styles = useStyles();
  const minutes = minutesOf(useWallClock().time);
  const hour = minutes / minutesInHour;
  if (hour < scale.firstHour || hour > scale.lastHour) return null;

  return (
    <View style={[styles.line, { left, width, top: heightAt(minutes, scale) }]}>
      <View style={styles.pin} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    position: 'absolute',
    height: 2,
    backgroundColor: colours.accent,
    pointerEvents: 'none',
  },
  pin: {
    top: -4,
    left: -5,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colours.accent,
  },
}));
