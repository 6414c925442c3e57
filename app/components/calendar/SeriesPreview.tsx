import { addMonths, type Day } from '@pencilled/core/days';
import { type EventDates, startDaysIn } from '@pencilled/core/occurrences';
import { repeatOf } from '@pencilled/core/series';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useFormatDay } from '@/hooks/use-days';

interface Props {
  readonly event: EventDates;
  /** Where the preview begins. It is the series' own start, unless given. */
  readonly from?: Day;
}

const DATES_SHOWN = 6;

/** A series' first few dates, and how it goes on. For a single event it draws nothing. */
export function SeriesPreview({ event, from: given }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  if (!event.rrule) return null;

  const { every, until } = repeatOf(event.rrule);
  const from = given ?? event.date;
  const farEnough = addMonths(from, every === 'year' ? DATES_SHOWN * 12 : 12);
  const days = startDaysIn(event, { from, to: until ?? farEnough });
  const later = days.slice(DATES_SHOWN);
  const last = later.at(-1);

  return (
    <ButtonRow>
      {days.slice(0, DATES_SHOWN).map((day) => (
        <Chip key={day} label={formatDay(day, every === 'year' ? 'date' : 'short')} />
      ))}
      {last && (
        <Text variant="secondary" tone="muted">
          {until
            ? t('calendar.preview.more', { more: later.length, day: formatDay(last, 'date') })
            : t('calendar.preview.endless')}
        </Text>
      )}
    </ButtonRow>
  );
}
