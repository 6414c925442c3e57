import type { Day } from '@pencilled/core/days';
import type { EventFields } from '@pencilled/core/events';
import { fieldsOfOccurrence, type Occurrence } from '@pencilled/core/occurrences';
import { useTranslation } from 'react-i18next';

import { type Attendee, useAudience } from '@/hooks/use-audience';
import { useFormatDay } from '@/hooks/use-days';
import { useEventWords } from '@/hooks/use-event-words';
import { useSnapshot } from '@/hooks/use-snapshot';
import { useTwoPages } from '@/hooks/use-two-pages';
import { joinDetails } from '@/utils/names';
import { eventRecordId, isSelectedOccurrence } from '@/utils/record-ids';

export interface Tiles {
  audienceOf(event: EventFields): Attendee[];
  isMyPickup(event: EventFields): boolean;
  /** All that a screen reader needs, however little the tile has room for. */
  describe(occurrence: Occurrence): string;
  describeCrowd(day: Day, count: number): string;
  isSelected(occurrence: Occurrence): boolean;
  open(occurrence: Occurrence, day: Day): void;
  listDay(day: Day): void;
}

/** What every tile needs, read once for the whole week so that a turn subscribes to little. */
export function useTiles(listDay: (day: Day) => void): Tiles {
  const { t } = useTranslation();
  const audienceOf = useAudience();
  const formatDay = useFormatDay();
  const words = useEventWords();
  const myId = useSnapshot(({ me }) => me.id);
  const { selectedId, select } = useTwoPages();
  const isMyPickup = (event: EventFields): boolean => event.takerId === myId;

  return {
    audienceOf,
    isMyPickup,
    listDay,
    describe: (occurrence) =>
      joinDetails(
        words.when(fieldsOfOccurrence(occurrence)),
        occurrence.event.title,
        ...audienceOf(occurrence.event).map(({ name }) => name),
        isMyPickup(occurrence.event) && t('calendar.youTake'),
      ),
    describeCrowd: (day, count) =>
      joinDetails(formatDay(day, 'short'), t('calendar.week.crowd', { count })),
    isSelected: (occurrence) => isSelectedOccurrence(occurrence, selectedId),
    open: ({ event }, day) => select(eventRecordId(event.id, day)),
  };
}
