import type { Day } from '@pencilled/core/days';
import { type Occurrence, touchesDay } from '@pencilled/core/occurrences';
import type { ReactNode, Ref } from 'react';
import type { FlatList } from 'react-native';

import { RuledList } from '@/components/ui/RuledList';
import type { Schedule } from '@/hooks/use-schedule';

import { FreeDayRow } from './FreeDayRow';
import { ScheduleRow } from './ScheduleRow';

interface Props {
  readonly ref?: Ref<FlatList<Occurrence>>;
  readonly schedule: Schedule;
  readonly day: Day;
  readonly header: ReactNode;
  readonly footer?: ReactNode;
  /** How many rows the first frame has room for. */
  readonly rowsInView: number;
}

/** A page that lists one day's events. */
export function DayList({ ref, schedule, day, header, footer, rowsInView }: Props): ReactNode {
  const rows = schedule.occurrences.filter((occurrence) => touchesDay(occurrence, day));
  return (
    <RuledList
      ref={ref}
      data={rows}
      initialNumToRender={rowsInView}
      maxToRenderPerBatch={rowsInView}
      windowSize={2}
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
