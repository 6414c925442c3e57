import { type Clash, clashesOf } from '@pencilled/core/clashes';
import { addDays } from '@pencilled/core/days';
import type { EventFields } from '@pencilled/core/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatDay, useToday } from '@/hooks/use-days';
import { useEventWords } from '@/hooks/use-event-words';
import { useDerived, useMembers } from '@/hooks/use-snapshot';

interface Props {
  readonly event: EventFields;
  /** The saved event that these fields belong to, which cannot clash with itself. */
  readonly exceptId?: string;
}

const SERIES_DAYS_CHECKED = 12 * 7;
const CLASHES_NAMED = 2;

/** Says who would be in two places at once. With no clash it draws nothing. */
export function ClashWarning({ event, exceptId }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const words = useEventWords();
  const today = useToday();
  const members = useMembers();

  const from = event.rrule && event.date < today ? today : event.date;
  const range = { from, to: addDays(from, SERIES_DAYS_CHECKED) };
  const clashes = useDerived(({ events }) =>
    clashesOf(event, events, range).filter(({ other }) => other.event.id !== exceptId),
  );
  if (clashes.length === 0) return null;

  function describe({ other, memberIds }: Clash): string {
    const names = members
      .filter(({ id }) => memberIds.includes(id))
      .map((each) => each.displayName);
    return t('calendar.clash.line', {
      who: names.join(', ') || t('calendar.clash.everyone'),
      title: other.event.title,
      day: formatDay(other.date, 'short'),
      hours: words.hours(other.event),
    });
  }

  const lines = clashes.slice(0, CLASHES_NAMED).map(describe);
  const count = clashes.length - lines.length;
  const rest = count > 0 ? [t('calendar.clash.more', { count })] : [];
  return <Banner tone="warning" icon="alert" text={[...lines, ...rest].join('\n')} />;
}
