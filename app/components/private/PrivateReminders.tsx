import type { Day } from '@pencilled/core/days';
import type { Reminder } from '@pencilled/core/reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderRow } from '@/components/reminders/ReminderRow';
import { AddButton } from '@/components/ui/AddButton';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { RuledList } from '@/components/ui/RuledList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useToday } from '@/hooks/use-days';
import { tickPrivateReminder, useOwnReminders } from '@/hooks/use-private-reminders';

import { WhoSees } from './WhoSees';

interface Props {
  readonly onAdd: () => void;
  readonly onEdit: (reminder: Reminder) => void;
}

function groupOf({ date }: Reminder, today: Day): 'earlier' | 'today' | 'later' {
  if (date === today) return 'today';
  return date < today ? 'earlier' : 'later';
}

export function PrivateReminders({ onAdd, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useOwnReminders();
  const reminders = query.data;

  if (!reminders) return <Pending query={query} />;
  return (
    <>
      <RuledList
        data={reminders}
        ListHeaderComponent={<WhoSees />}
        renderItem={({ item, index }) => {
          const group = groupOf(item, today);
          const above = reminders[index - 1];
          const opensGroup = !above || groupOf(above, today) !== group;
          return (
            <>
              {opensGroup && <SectionLabel label={t(`reminders.groups.${group}`)} />}
              <ReminderRow
                reminder={item}
                onTick={() => tickPrivateReminder(item)}
                onPress={() => onEdit(item)}
              />
            </>
          );
        }}
        ListEmptyComponent={
          <Notice
            icon="bell-outline"
            title={t('reminders.empty.title')}
            text={t('reminders.empty.text')}
          />
        }
      />
      <AddButton label={t('reminders.add')} onPress={onAdd} />
    </>
  );
}
