import { capitalise } from '@pencilled/core/day-words';
import { mondayOf, type Weekday, weekdayOf } from '@pencilled/core/days';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BAR_TEXT_SCALE, RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useFormatDay, useToday } from '@/hooks/use-days';
import { themedStyles } from '@/hooks/use-theme';
import { toggled } from '@/utils/toggled';
import { daysOfWeek } from '@/utils/weeks';

interface Props {
  readonly value: readonly Weekday[];
  readonly onChange: (value: Weekday[]) => void;
}

/** The seven weekdays in one line, of which any may be chosen. */
export function WeekdayChoices({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const formatDay = useFormatDay();
  const today = useToday();

  return (
    <View style={styles.week}>
      {daysOfWeek(mondayOf(today)).map((day) => {
        const isChosen = value.includes(weekdayOf(day));
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={formatDay(day, 'weekday')}
            aria-checked={isChosen}
            onPress={() => onChange(toggled(value, weekdayOf(day)))}
            style={[styles.day, isChosen && styles.chosen]}
          >
            <Text
              variant={isChosen ? 'control' : 'secondary'}
              tone={isChosen ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {capitalise(formatDay(day, 'shortWeekday'))}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  week: {
    flexDirection: 'row',
    borderWidth: 1.5,
    borderColor: colours.line,
    borderRadius: RADIUS.chip,
  },
  day: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  chosen: { borderRadius: RADIUS.chip - 2, backgroundColor: colours.accent },
}));
