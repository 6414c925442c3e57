import type { Day } from '@pencilled/core/days';
import { type Occurrence, touchesDay } from '@pencilled/core/occurrences';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { ColourBands } from '@/components/calendar/ColourBands';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/theme';
import { eachOnce, useAudience } from '@/hooks/use-audience';
import { useFormatDay, useToday } from '@/hooks/use-days';

import { DayNumber } from './DayNumber';

interface Month {
  readonly chosen: Day;
  readonly occurrences: readonly Occurrence[];
  readonly onChoose: (day: Day) => void;
}

/**
 * The calendar hands a day none of our props. A component made afresh to carry them would replace
 * each day whenever events arrive, and drop a tap that was under way.
 */
export const MonthContext = createContext<Month | undefined>(undefined);

/** A day in the month picker, underlined in the colours of those who have something on. */
export function MonthDay({ date }: { readonly date?: DateData }): ReactNode {
  const formatDay = useFormatDay();
  const audienceOf = useAudience();
  const today = useToday();
  const month = use(MonthContext);
  if (!month || !date) return null;

  const { chosen, occurrences, onChoose } = month;
  const day = date.dateString;
  const busy = occurrences.flatMap((each) => (touchesDay(each, day) ? audienceOf(each.event) : []));

  return (
    <Touchable
      aria-label={formatDay(day, 'long')}
      aria-selected={day === chosen}
      onPress={() => onChoose(day)}
      style={styles.day}
    >
      <DayNumber day={day} isChosen={day === chosen} isToday={day === today} />
      {busy.length > 0 && <ColourBands audience={eachOnce(busy)} style={styles.underline} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { height: TOUCH_TARGET, alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  underline: { width: 20, height: 4, flexDirection: 'row', borderRadius: 2 },
});
