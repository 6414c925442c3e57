import { capitalise } from '@pencilled/core/day-words';
import { eachDay } from '@pencilled/core/days';
import { touchesDay } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OccurrenceRow } from '@/components/calendar/OccurrenceRow';
import { Notice } from '@/components/ui/Notice';
import { PageHeading } from '@/components/ui/PageHeading';
import { RuledList } from '@/components/ui/RuledList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { type BriefKind, useBrief } from '@/hooks/use-brief';
import { useFormatDay } from '@/hooks/use-days';
import { useSubscription } from '@/hooks/use-subscription';
import { goTo } from '@/stores/navigation-store';
import { joinDetails } from '@/utils/names';
import { eventRecordId } from '@/utils/record-ids';

import { BriefWarnings } from './BriefWarnings';

/** A brief in full, as the calendar stands now. */
export function BriefDetail({ kind }: { readonly kind: BriefKind }): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const { isActive } = useSubscription();
  const { days, occurrences, summary } = useBrief(kind);
  const title = t(`settings.briefs.${kind}.title`);

  if (!isActive)
    return <Notice icon="lock-outline" title={title} text={t('settings.briefs.paused')} />;
  if (occurrences.length === 0) {
    return <Notice icon="coffee-outline" title={title} text={t(`settings.briefs.${kind}.empty`)} />;
  }

  const dates =
    kind === 'week'
      ? [days.from, days.to].map((day) => formatDay(day, 'dayAndShortMonth')).join(' – ')
      : capitalise(formatDay(days.from, 'heading'));
  const busyDays = eachDay(days.from, days.to)
    .map((day) => ({ day, rows: occurrences.filter((each) => touchesDay(each, day)) }))
    .filter(({ rows }) => rows.length > 0);

  return (
    <RuledList
      data={busyDays}
      keyExtractor={({ day }) => day}
      ListHeaderComponent={
        <>
          <PageHeading title={title} subtitle={joinDetails(dates, summary)} />
          <BriefWarnings occurrences={occurrences} />
        </>
      }
      renderItem={({ item: { day, rows } }) => (
        <>
          {kind === 'week' && <SectionLabel label={formatDay(day, 'heading')} />}
          {rows.map((occurrence) => (
            <OccurrenceRow
              key={eventRecordId(occurrence.event.id, occurrence.date)}
              occurrence={occurrence}
              day={day}
              onPress={() => goTo('week', eventRecordId(occurrence.event.id, day))}
            />
          ))}
        </>
      )}
    />
  );
}
