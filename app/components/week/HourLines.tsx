import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TYPE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import type { HourScale } from '@/utils/day-layout';
import { timeAt } from '@/utils/minutes';

const LABEL_WIDTH = 40;

/** A ruled line at each hour, with its time in the margin. */
export function HourLines({ scale }: { readonly scale: HourScale }): ReactNode {
  const styles = useStyles();
  return Array.from({ length: scale.lastHour - scale.firstHour }, (_, index) => (
    <View key={index} aria-hidden style={[styles.hour, { top: index * scale.hourHeight }]}>
      <Text variant="small" tone="muted" allowFontScaling={false} style={styles.label}>
        {timeAt((scale.firstHour + index) * minutesInHour)}
      </Text>
    </View>
  ));
}

const useStyles = themedStyles((colours) => ({
  hour: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colours.line },
  label: {
    position: 'absolute',
    top: -TYPE.small.lineHeight / 2,
    left: -LABEL_WIDTH,
    height: TYPE.small.lineHeight,
  },
}));
