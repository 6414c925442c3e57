import type { Day } from '@pencilled/core/days';
import { useState } from 'react';

import { selectedEventOf } from '@/utils/record-ids';

import { useToday } from './use-days';

/** The day that Week is open at: today, until a day is chosen or an event is selected. */
export function useChosenDay(selectedId: string | null): [Day, (day: Day) => void] {
  const today = useToday();
  const [chosen, choose] = useState<Day>();
  const [followedId, setFollowedId] = useState<string | null>(null);

  if (selectedId !== followedId) {
    setFollowedId(selectedId);
    choose(selectedEventOf(selectedId)?.day ?? chosen);
  }
  return [chosen ?? today, choose];
}
