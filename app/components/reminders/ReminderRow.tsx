import type { Reminder } from '@pencilled/core/reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useDueWords } from '@/hooks/use-due-words';

import { TickRow, type TickRowControls } from './TickRow';

interface Props extends TickRowControls {
  readonly reminder: Reminder;
}

export function ReminderRow({ reminder, ...controls }: Props): ReactNode {
  const { t } = useTranslation();
  const dueWords = useDueWords();
  const { text, done } = reminder;
  const state = done && !controls.onTick && <Badge tone="good" label={t('reminders.done')} />;

  return (
    <TickRow {...controls} text={text} done={done} trailing={state}>
      <Text variant="secondary" tone="muted">
        {dueWords(reminder)}
      </Text>
    </TickRow>
  );
}
