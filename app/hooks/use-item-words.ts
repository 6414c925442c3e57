import { daysBetween, wallClockAt } from '@pencilled/core/days';
import type { InboxItem, ItemDetail } from '@pencilled/core/inbox';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/utils/names';

import { useFormatDay, useToday } from './use-days';
import { useMembers, useSnapshot } from './use-snapshot';

interface ItemWords {
  readonly title: (item: InboxItem) => string;
  /** "Anna · yesterday" */
  readonly sent: (item: Pick<InboxItem, 'submittedBy' | 'createdAt'>) => string;
  /** "PDF, 2 pages · letter dated 6 Jan 2027" */
  readonly about: (item: ItemDetail) => string;
}

const DAYS_IN_WEEK = 7;

export function useItemWords(): ItemWords {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const today = useToday();
  const members = useMembers();
  const myId = useSnapshot(({ me }) => me.id);
  const timeZone = useSnapshot(({ household }) => household.timeZone);

  function who(id: string | null): string {
    if (id === myId) return t('common.you');
    return members.find((member) => member.id === id)?.displayName ?? t('common.formerMember');
  }

  function when(instant: string): string {
    const { day, time } = wallClockAt(new Date(instant), timeZone);
    const daysAgo = daysBetween(day, today);
    if (daysAgo <= 0) return time;
    if (daysAgo === 1) return t('common.yesterday').toLowerCase();
    return formatDay(day, daysAgo < DAYS_IN_WEEK ? 'weekday' : 'date');
  }

  const sent: ItemWords['sent'] = (item) =>
    joinDetails(who(item.submittedBy), when(item.createdAt));

  return {
    sent,
    title({ title, subject, kind }) {
      if (subject === 'identityDocument') return t('inbox.kinds.identityDocument');
      return title || t(`inbox.kinds.${kind}`);
    },
    about(item) {
      const { pageCount = 0, writtenOn } = item.content ?? {};
      const kind = t(`inbox.kinds.${item.kind}`);
      return joinDetails(
        pageCount > 1 ? t('inbox.letter.pages', { kind, count: pageCount }) : kind,
        writtenOn ? t('inbox.letter.dated', { date: formatDay(writtenOn, 'date') }) : sent(item),
      );
    },
  };
}
