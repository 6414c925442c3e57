import type { Day } from '@pencilled/core/days';
import { type Occurrence, touchesDay } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ColourBands } from '@/components/calendar/ColourBands';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/theme';
import { eachOnce, useAudience } from '@/hooks/use-audience';
import { useFormatDay, useToday } from '@/hooks/use-days';

import { DayNumber } from './DayNumber';

interface Props {
  readonly day: Day;
  readonly isChosen: boolean;
  /** Those of the whole month. */
  readonly occurrences: readonly Occurrence[];
  readonly onChoose: (day: Day) => void;
}

/** A day in the month picker, underlined in the colours of those who have something on. */
export function MonthDay({ day, isChosen, occurrences, onChoose }: Props): ReactNode {
  const formatDay = useFormatDay();
  const audienceOf = useAudience();
  const today = useToday();
  const busy = occurrences.flatMap((each) => (touchesDay(each, day) ? audienceOf(each.event) : []));

  return (
    <Touchable
      aria-label={formatDay(day, 'long')}
      aria-selected={isChosen}
      onPress={() => onChoose(day)}
      style={styles.day}
    >
      <DayNumber day={day} isChosen={isChosen} isToday={day === today} />
      {busy.length > 0 && <ColourBands audience={eachOnce(busy)} style={styles.underline} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { height: TOUCH_TARGET, alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  underline: { width: 20, height: 4, flexDirection: 'row', borderRadius: 2 },
});
