import { addDays, type Day, eachDay } from '@pencilled/core/days';
import type { EventFields } from '@pencilled/core/events';
import { type Occurrence, touchesDay } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScheduleRow } from '@/components/calendar/ScheduleRow';
import { Pending } from '@/components/ui/Pending';
import { Row } from '@/components/ui/Row';
import { RuledList } from '@/components/ui/RuledList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFormatDay, useToday } from '@/hooks/use-days';
import { useSchedule } from '@/hooks/use-schedule';

import { DayHeading } from './DayHeading';

interface Line {
  readonly day: Day;
  readonly opensDay: boolean;
  /** Left out on a free day. */
  readonly occurrence?: Occurrence;
}

function linesOf(day: Day, occurrences: readonly Occurrence[]): Line[] {
  const ofDay = occurrences.filter((occurrence) => touchesDay(occurrence, day));
  if (ofDay.length === 0) return [{ day, opensDay: true }];
  return ofDay.map((occurrence, index) => ({ day, occurrence, opensDay: index === 0 }));
}

/** The page that faces Today while nothing is selected: tomorrow, and the six days after it. */
export function WeekAhead({
  passes,
}: {
  readonly passes: (event: EventFields) => boolean;
}): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const tomorrow = addDays(useToday(), 1);
  const lastDay = addDays(tomorrow, 6);
  const schedule = useSchedule({ from: tomorrow, to: lastDay }, passes);
  if (!schedule.query.events) return <Pending query={schedule.query} />;

  return (
    <RuledList
      data={eachDay(tomorrow, lastDay).flatMap((day) => linesOf(day, schedule.occurrences))}
      keyExtractor={({ day, occurrence }) => [day, occurrence?.event.id, occurrence?.date].join()}
      ListHeaderComponent={<DayHeading day={tomorrow} title={t('common.tomorrow')} />}
      renderItem={({ item: { day, opensDay, occurrence } }) => (
        <>
          {opensDay && day !== tomorrow && <SectionLabel label={formatDay(day, 'heading')} />}
          {occurrence ? (
            <ScheduleRow schedule={schedule} occurrence={occurrence} day={day} />
          ) : (
            <Row tone="muted" title={t('calendar.free.title')} />
          )}
        </>
      )}
    />
  );
}
