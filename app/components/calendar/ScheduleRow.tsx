import type { Day } from '@pencilled/core/days';
import type { Occurrence } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';

import type { Schedule } from '@/hooks/use-schedule';
import { useTwoPages } from '@/hooks/use-two-pages';
import { eventRecordId, isSelectedOccurrence } from '@/utils/record-ids';

import { OccurrenceRow } from './OccurrenceRow';

interface Props {
  readonly schedule: Schedule;
  readonly occurrence: Occurrence;
  readonly day: Day;
}

/** A row of Today or Week, which opens its event on the section's other page. */
export function ScheduleRow({ schedule, occurrence, day }: Props): ReactNode {
  const { selectedId, select } = useTwoPages();
  return (
    <OccurrenceRow
      occurrence={occurrence}
      day={day}
      hasClash={schedule.clashes(occurrence)}
      isSelected={isSelectedOccurrence(occurrence, selectedId)}
      onPress={() => select(eventRecordId(occurrence.event.id, day))}
    />
  );
}
