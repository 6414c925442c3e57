import type { CalendarEvent } from '@pencilled/core/events';
import { comingSkippedDates } from '@pencilled/core/skipped-dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { useToday } from '@/hooks/use-days';

import { SkippedDateRow } from './SkippedDateRow';

export function SkippedDates({ series }: { readonly series: CalendarEvent }): ReactNode {
  const { t } = useTranslation();
  const dates = comingSkippedDates(series, useToday());

  if (dates.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('calendar.skipped.title')} />
      {dates.map((date) => (
        <SkippedDateRow key={date} series={series} date={date} />
      ))}
    </>
  );
}
