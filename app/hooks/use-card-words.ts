import { capitalise } from '@pencilled/core/day-words';
import type { Change, ChangeOf, Proposal } from '@pencilled/core/proposals';
import { useTranslation } from 'react-i18next';

import { subjectOf } from '@/utils/cards';
import { joinDetails } from '@/utils/names';

import { useFormatDay } from './use-days';
import { useDocumentWords } from './use-document-words';
import { useEventWords } from './use-event-words';
import { useMembers, useSnapshot } from './use-snapshot';

interface CardWords {
  /** "Sports day has moved". */
  title(change: Change): string;
  /** Its days and times in one line, each with its weekday and year. */
  when(change: Change): string;
  /** "From “Spring newsletter”", or "Suggested by Anna". */
  source(card: Proposal): string;
  nameOf(memberId: string | null): string;
}

export function useCardWords(): CardWords {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const eventWords = useEventWords();
  const documentWords = useDocumentWords();
  const members = useMembers();
  const myId = useSnapshot(({ me }) => me.id);

  function nameOf(memberId: string | null): string {
    return members.find(({ id }) => id === memberId)?.displayName ?? t('common.formerMember');
  }

  function title(change: Change): string {
    if (change.kind === 'addDocument') return documentWords.name(change.document);
    if ('eventId' in change || change.kind === 'addTrip') {
      const kind = change.kind === 'cancelEvent' && change.isReplaced ? 'oldTimes' : change.kind;
      return t(`cards.titles.${kind}`, { subject: subjectOf(change) });
    }
    return subjectOf(change);
  }

  function span(from: string, to: string | undefined): string {
    if (!to || to === from) return formatDay(from, 'full');
    const isInOneYear = from.slice(0, 4) === to.slice(0, 4);
    return `${formatDay(from, isInOneYear ? 'short' : 'full')} – ${formatDay(to, 'full')}`;
  }

  function cancelledDays({ before, dates }: ChangeOf<'cancelEvent'>): string {
    const [first = before.date] = dates;
    if (dates.length === 1 && first === before.date) return eventWords.when(before);
    return span(first, dates.at(-1));
  }

  function when(change: Change): string {
    switch (change.kind) {
      case 'addEvent':
      case 'moveEvent':
        return eventWords.when(change.event);
      case 'cancelEvent':
        return cancelledDays(change);
      case 'addReminder':
        return joinDetails(formatDay(change.reminder.date, 'full'), change.reminder.time);
      case 'addTrip':
        return span(change.trip.startDate, change.trip.endDate);
      case 'addDocument': {
        const { expiresOn } = change.document;
        return expiresOn ? t('cards.expires', { day: formatDay(expiresOn, 'date') }) : '';
      }
      case 'addNote':
        return '';
    }
  }

  function source({ createdBy, authorId, sourceItemId, sourceTitle }: Proposal): string {
    if (sourceTitle) return t('cards.source.titled', { title: sourceTitle });
    if (createdBy === 'assistant') return t(`cards.source.${sourceItemId ? 'letter' : 'chat'}`);
    if (authorId === myId) return t('cards.source.me');
    return t('cards.source.member', { name: nameOf(authorId) });
  }

  return { title, when: (change) => capitalise(when(change)), source, nameOf };
}
