import { addDays, type Day, mondayOf } from '@pencilled/core/days';
import type { EventFields } from '@pencilled/core/events';
import type { Occurrence } from '@pencilled/core/occurrences';
import { type ReactNode, useRef } from 'react';
import type { FlatList } from 'react-native';

import { DayList } from '@/components/calendar/DayList';
import { Pending } from '@/components/ui/Pending';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFormatDay } from '@/hooks/use-days';
import { useSchedule } from '@/hooks/use-schedule';

import { DayStrip } from './DayStrip';
import { geometryFor } from './geometry';
import { WeekGrid } from './WeekGrid';

export interface WeekPageProps {
  /** The chosen day, whose week is shown. */
  readonly day: Day;
  readonly width: number;
  readonly passes: (event: EventFields) => boolean;
  readonly onChoose: (day: Day) => void;
}

/** One week: its seven columns, and the chosen day's rows beneath them. */
export function WeekPage({ day, width, passes, onChoose }: WeekPageProps): ReactNode {
  const formatDay = useFormatDay();
  const monday = mondayOf(day);
  const sunday = addDays(monday, 6);
  const schedule = useSchedule({ from: monday, to: sunday }, passes);
  const geometry = geometryFor(width);
  const list = useRef<FlatList<Occurrence>>(null);

  function listDay(crowded: Day, offset: number): void {
    onChoose(crowded);
    // The page is long enough to scroll that far only once the day's rows are in it.
    requestAnimationFrame(() => list.current?.scrollToOffset({ offset }));
  }

  return (
    <>
      <DayStrip chosen={day} geometry={geometry} onChoose={onChoose} />
      {schedule.query.events ? (
        <DayList
          ref={list}
          schedule={schedule}
          day={day}
          rowsInView={4}
          header={
            <>
              <WeekGrid
                monday={monday}
                occurrences={schedule.occurrences}
                geometry={geometry}
                onListDay={listDay}
              />
              <SectionLabel label={formatDay(day, 'long')} />
            </>
          }
        />
      ) : (
        <Pending query={schedule.query} />
      )}
    </>
  );
}
