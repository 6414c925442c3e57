import { capitalise } from '@pencilled/core/day-words';
import { daysBetween } from '@pencilled/core/days';
import { fieldsOfOccurrence, type Occurrence } from '@pencilled/core/occurrences';
import { comingSkippedDates } from '@pencilled/core/skipped-dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { useAudience } from '@/hooks/use-audience';
import { useFormatDay } from '@/hooks/use-days';
import { useEventWords } from '@/hooks/use-event-words';
import { useTaker } from '@/hooks/use-taker';
import { joinDetails } from '@/utils/names';

import { AudienceAvatars } from './AudienceAvatars';

const SKIPPED_DATES_NAMED = 6;
const NO_BREAK_SPACE = '\u00a0';

/** When, how often, where, for whom and with whom: a ruled line for each that is known. */
export function EventFacts({ occurrence }: { readonly occurrence: Occurrence }): ReactNode {
  const { event, date, lastDate } = occurrence;
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const words = useEventWords();
  const audienceOf = useAudience();
  const taker = useTaker(event.takerId);

  const audience = audienceOf(event);
  const skipped = comingSkippedDates(event, date)
    .slice(0, SKIPPED_DATES_NAMED)
    .map((day) => formatDay(day, 'dayAndShortMonth').replace(' ', NO_BREAK_SPACE))
    .join(', ');

  return (
    <>
      {date === lastDate ? (
        <Row
          icon="clock-outline"
          title={capitalise(formatDay(date, 'long'))}
          subtitle={capitalise(words.hours(event))}
        />
      ) : (
        <Row
          icon="calendar-range"
          title={capitalise(words.when(fieldsOfOccurrence(occurrence)))}
          subtitle={t('calendar.detail.days', { count: daysBetween(date, lastDate) + 1 })}
        />
      )}
      {event.rrule && (
        <Row
          icon="repeat"
          title={words.rhythm(event)}
          subtitle={capitalise(
            joinDetails(
              words.end(event),
              skipped && t('calendar.detail.except', { days: skipped }),
            ),
          )}
        />
      )}
      {event.place !== '' && <Row icon="map-marker-outline" title={event.place} />}
      <Row
        icon="account-outline"
        title={audience.map(({ name }) => name).join(', ') || t('common.formerMember')}
        trailing={<AudienceAvatars audience={audience} />}
      />
      {taker && (
        <Row icon="car-outline" title={taker.words} trailing={<Avatar member={taker.member} />} />
      )}
    </>
  );
}
