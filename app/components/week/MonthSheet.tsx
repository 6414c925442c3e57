import { addDays, addMonths, type Day } from '@pencilled/core/days';
import type { EventFields } from '@pencilled/core/events';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Sheet } from '@/components/ui/Sheet';
import { TOUCH_TARGET } from '@/constants/theme';
import { useToday } from '@/hooks/use-days';
import { useSchedule } from '@/hooks/use-schedule';
import { useColours } from '@/hooks/use-theme';

import { MonthContext, MonthDay } from './MonthDay';
import { MonthHeader } from './MonthHeader';

interface Props {
  readonly chosen: Day;
  readonly passes: (event: EventFields) => boolean;
  readonly onChoose: (day: Day) => void;
  readonly onClose: () => void;
}

/** The calendar's own header takes its language from a global, so ours stands in its place. */
function NoHeader(): ReactNode {
  return null;
}

export function MonthSheet({ chosen, passes, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const today = useToday();
  const [month, setMonth] = useState(`${chosen.slice(0, 7)}-01`);
  const { occurrences } = useSchedule(
    { from: month, to: addDays(addMonths(month, 1), -1) },
    passes,
  );

  function choose(day: Day): void {
    onClose();
    onChoose(day);
  }

  return (
    <Sheet
      title={t('calendar.month.title')}
      actions={[{ kind: 'outline', label: t('common.today'), onPress: () => choose(today) }]}
      onClose={onClose}
    >
      <MonthHeader month={month} onChange={setMonth} />
      <MonthContext value={{ chosen, occurrences, onChoose: choose }}>
        <Calendar
          key={month}
          current={month}
          firstDay={1}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={MonthDay}
          theme={{ calendarBackground: colours.clear, weekVerticalMargin: 0 }}
          style={styles.month}
        />
      </MonthContext>
    </Sheet>
  );
}

/** Room for six weeks keeps the arrows under the thumb from month to month. */
const styles = StyleSheet.create({
  month: { minHeight: 6 * TOUCH_TARGET, paddingLeft: 0, paddingRight: 0 },
});
