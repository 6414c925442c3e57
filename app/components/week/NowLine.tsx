import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWallClock } from '@/hooks/use-days';
import { themedStyles } from '@/hooks/use-theme';
import { heightAt, type HourScale } from '@/utils/day-layout';
import { minutesOf } from '@/utils/minutes';

/** Crosses today's column at the present time, while that is on the scale. */
export function NowLine({ scale }: { readonly scale: HourScale }): ReactNode {
  const styles = useStyles();
  const minutes = minutesOf(useWallClock().time);
  const hour = minutes / minutesInHour;
  if (hour < scale.firstHour || hour > scale.lastHour) return null;

  return (
    <View style={[styles.line, { top: heightAt(minutes, scale) }]}>
      <View style={styles.pin} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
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
