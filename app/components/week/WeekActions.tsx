import { addDays, type Day } from '@pencilled/core/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivateSpaceButton } from '@/components/pages/PrivateSpaceButton';
import { IconButton } from '@/components/ui/IconButton';

interface Props {
  readonly day: Day;
  readonly hasPadlock: boolean;
  readonly onChoose: (day: Day) => void;
  readonly onOpenMonth: () => void;
}

export function WeekActions({ day, hasPadlock, onChoose, onOpenMonth }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('calendar.week.previous')}
        onPress={() => onChoose(addDays(day, -7))}
      />
      <IconButton
        icon="chevron-right"
        label={t('calendar.week.next')}
        onPress={() => onChoose(addDays(day, 7))}
      />
      <IconButton icon="calendar-month" label={t('calendar.month.title')} onPress={onOpenMonth} />
      {hasPadlock && <PrivateSpaceButton />}
    </>
  );
}
