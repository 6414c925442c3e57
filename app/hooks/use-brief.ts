import { addDays } from '@pencilled/core/days';
import type { DayRange } from '@pencilled/core/fields';
import { weekAfter } from '@pencilled/core/notices';
import { type Occurrence, occurrencesIn } from '@pencilled/core/occurrences';
import { useTranslation } from 'react-i18next';

import { useToday } from './use-days';
import { useDerived } from './use-snapshot';

export type BriefKind = 'morning' | 'week';

interface Brief {
  readonly days: DayRange;
  readonly occurrences: readonly Occurrence[];
  readonly summary: string;
}

export function useBrief(kind: BriefKind): Brief {
  const { t } = useTranslation();
  const today = useToday();

  // Counted from yesterday, so that Sunday's review still shows its own week on Monday.
  const days = kind === 'week' ? weekAfter(addDays(today, -1)) : { from: today, to: today };
  const occurrences = useDerived(({ events }) => occurrencesIn(events, days));
  return { days, occurrences, summary: t('settings.briefs.events', { count: occurrences.length }) };
}
