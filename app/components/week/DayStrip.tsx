import { capitalise } from '@pencilled/core/day-words';
import { type Day, mondayOf } from '@pencilled/core/days';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BAR_TEXT_SCALE } from '@/constants/theme';
import { useFormatDay, useToday } from '@/hooks/use-days';
import { themedStyles } from '@/hooks/use-theme';
import { daysOfWeek } from '@/utils/weeks';

import { DayNumber } from './DayNumber';
import type { Geometry } from './geometry';

interface Props {
  readonly chosen: Day;
  readonly geometry: Geometry;
  readonly onChoose: (day: Day) => void;
}

/** The heads of the seven columns. */
export function DayStrip({ chosen, geometry, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const formatDay = useFormatDay();
  const today = useToday();

  return (
    <View style={[styles.strip, geometry.place]}>
      {daysOfWeek(mondayOf(chosen)).map((day) => (
        <Touchable
          key={day}
          aria-label={formatDay(day, 'heading')}
          aria-selected={day === chosen}
          onPress={() => onChoose(day)}
          style={styles.day}
        >
          <Text variant="small" tone="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {capitalise(formatDay(day, 'shortWeekday'))}
          </Text>
          <DayNumber day={day} isChosen={day === chosen} isToday={day === today} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { flexDirection: 'row', borderBottomWidth: 2, borderBottomColor: colours.accent },
  day: { flex: 1, alignItems: 'center', paddingTop: 10, paddingBottom: 6 },
}));
