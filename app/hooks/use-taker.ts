import type { Member } from '@pencilled/core/members';
import { useTranslation } from 'react-i18next';

import { useMember, useSnapshot } from './use-snapshot';

interface Taker {
  readonly member: Member;
  readonly isMe: boolean;
  /** "Anna takes", or "Your pickup". */
  readonly words: string;
}

/** The adult who takes the children to an event, if it names one. */
export function useTaker(takerId: string | null): Taker | undefined {
  const { t } = useTranslation();
  const member = useMember(takerId);
  const isMe = useSnapshot(({ me }) => me.id === takerId);
  if (!member) return undefined;
  const words = isMe ? t('calendar.youTake') : t('calendar.takes', { name: member.displayName });
  return { member, isMe, words };
}
