import type { EventAudience } from '@pencilled/core/events';
import type { Member } from '@pencilled/core/members';
import { useTranslation } from 'react-i18next';

import { useMembers } from './use-snapshot';
import { useColours } from './use-theme';

/** One of those an event is for. */
export interface Attendee {
  readonly key: string;
  readonly name: string;
  readonly colour: string;
  /** Left out for the whole family. */
  readonly member?: Member;
}

export function eachOnce(attendees: readonly Attendee[]): Attendee[] {
  return [...new Map(attendees.map((attendee) => [attendee.key, attendee])).values()];
}

/** An event that is not yet for anyone, or whose children have left the household, has none. */
export function useAudience(): (event: EventAudience) => Attendee[] {
  const { t } = useTranslation();
  const members = useMembers();
  const colours = useColours();

  return ({ wholeFamily, childIds }) => {
    if (wholeFamily) {
      return [{ key: 'family', name: t('common.wholeFamily'), colour: colours.wholeFamily }];
    }
    return members
      .filter(({ id }) => childIds.includes(id))
      .map((member) => ({
        key: member.id,
        name: member.displayName,
        colour: member.colour,
        member,
      }));
  };
}
