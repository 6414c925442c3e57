import type { EventFields } from '@pencilled/core/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren, useDerived, useSnapshot } from './use-snapshot';

export interface ScheduleFilter {
  readonly tabs: readonly { value: string; label: string; colour?: string }[];
  readonly value: string;
  readonly onChange: (value: string) => void;
  readonly passes: (event: EventFields) => boolean;
  /** Who a new event starts out for. */
  readonly childIds: string[];
}

const ALL = 'all';
const MY_PICKUPS = 'myPickups';

/** The binder tabs over a schedule. A child's tab holds the whole family's events too. */
export function useScheduleFilter(): ScheduleFilter {
  const { t } = useTranslation();
  const children = useChildren();
  const myId = useSnapshot(({ me }) => me.id);
  const hasPickups = useDerived(({ events }) => events.some(({ takerId }) => takerId === myId));
  const [chosen, onChange] = useState(ALL);

  const tabs = [
    { value: ALL, label: t('calendar.filter.all') },
    ...(hasPickups ? [{ value: MY_PICKUPS, label: t('calendar.filter.pickups') }] : []),
    ...children.map(({ id, displayName, colour }) => ({ value: id, label: displayName, colour })),
  ];
  const value = tabs.some((tab) => tab.value === chosen) ? chosen : ALL;

  function passes(event: EventFields): boolean {
    if (value === MY_PICKUPS) return event.takerId === myId;
    return value === ALL || event.wholeFamily || event.childIds.includes(value);
  }

  const childIds = value === ALL || value === MY_PICKUPS ? [] : [value];
  return { tabs, value, onChange, passes, childIds };
}
