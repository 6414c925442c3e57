import type { Day } from '@pencilled/core/days';
import { touchesDay } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';

import { RuledList } from '@/components/ui/RuledList';
import type { Schedule } from '@/hooks/use-schedule';

import { FreeDayRow } from './FreeDayRow';
import { ScheduleRow } from './ScheduleRow';

interface Props {
  readonly schedule: Schedule;
  readonly day: Day;
  readonly header: ReactNode;
  readonly footer?: ReactNode;
  /** How many rows the first frame has room for. */
  readonly rowsInView: number;
}

/** A page that lists one day's events. */
export function DayList({ schedule, day, header, footer, rowsInView }: Props): ReactNode {
  const rows = schedule.occurrences.filter((occurrence) => touchesDay(occurrence, day));
  return (
    <RuledList
      data={rows}
      initialNumToRender={rowsInView}
      windowSize={3}
      keyExtractor={({ event, date }) => event.id + date}
      renderItem={({ item }) => <ScheduleRow schedule={schedule} occurrence={item} day={day} />}
      ListHeaderComponent={
        <>
          {header}
          {rows.length === 0 && <FreeDayRow />}
        </>
      }
      footer={footer}
    />
  );
}
