import { addDays, mondayOf, WEEKDAYS } from '@pencilled/core/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClashWarning } from '@/components/calendar/ClashWarning';
import { Banner } from '@/components/ui/Banner';
import { useFormatDay, useToday } from '@/hooks/use-days';
import { type CardFlag, hasFlag, type Review } from '@/utils/card-review';
import { firstDayOf } from '@/utils/cards';

/** Each thing to look at before approving, in plain words. */
export function CardWarnings({ review }: { readonly review: Review }): ReactNode {
  const { change, flags } = review;
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const today = useToday();
  const day = firstDayOf(change) ?? today;

  function describe(flag: CardFlag): string {
    switch (flag.kind) {
      case 'dateDisagrees':
        if (flag.doubt) return t(`cards.flags.${flag.doubt}`);
        if (!flag.foundDate) return t('cards.flags.noDateInQuote');
        return t('cards.flags.dateDisagrees', { day: formatDay(flag.foundDate, 'full') });
      case 'timeDisagrees':
        if (!flag.foundTime) return t('cards.flags.noTimeInQuote');
        return t('cards.flags.timeDisagrees', { time: flag.foundTime });
      case 'wrongWeekday': {
        const written = addDays(mondayOf(day), WEEKDAYS.indexOf(flag.writtenWeekday));
        return t('cards.flags.wrongWeekday', {
          written: formatDay(written, 'weekday'),
          day: formatDay(day, 'date'),
          actual: formatDay(day, 'weekday'),
        });
      }
      case 'rolledToNextYear':
        return t('cards.flags.rolledToNextYear', { day: formatDay(flag.passedDate, 'date') });
      case 'assumedWrittenOn':
        return t('cards.flags.assumedWrittenOn', { day: formatDay(flag.date, 'full') });
      case 'eventGone':
        return t('errors.eventGone');
      default:
        return t(`cards.flags.${flag.kind}`);
    }
  }

  // An event would clash with its own twin, which says nothing new.
  const mayClash = !hasFlag(review, 'alreadyInCalendar') && !hasFlag(review, 'eventGone');
  return (
    <>
      {flags.map(describe).map((text) => (
        <Banner key={text} tone="warning" icon="flag-outline" text={text} />
      ))}
      {'event' in change && mayClash && (
        <ClashWarning
          event={change.event}
          exceptId={'eventId' in change ? change.eventId : undefined}
        />
      )}
    </>
  );
}
