import type { ReminderFields } from '@pencilled/core/reminders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useToday } from '@/hooks/use-days';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import { useTwoPages } from '@/hooks/use-two-pages';
import { addSharedReminder, proposeReminder, tickSharedReminder } from '@/stores/shared-reminders';
import { showToast } from '@/stores/toast-store';

import { ReminderRow } from './ReminderRow';
import { ReminderSheet } from './ReminderSheet';

const LATER_ONES_SHOWN = 2;

/** Today's group: all that are due, the next few, and a way to add one. */
export function SharedReminders(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { selectedId, select } = useTwoPages();
  const reminders = useSnapshot((snapshot) => snapshot.reminders);
  const canRead = useCan('useFamilyChat');
  const canEdit = useCan('editSchedule');
  const [isAdding, setIsAdding] = useState(false);
  const [showsAll, setShowsAll] = useState(false);

  const dueCount = reminders.filter(({ date }) => date <= today).length;
  const shown = showsAll ? reminders : reminders.slice(0, dueCount + LATER_ONES_SHOWN);
  const hiddenCount = reminders.length - shown.length;

  async function propose(fields: ReminderFields): Promise<void> {
    await proposeReminder(fields);
    showToast(t('reminders.proposed'));
  }

  if (!canRead) return null;
  return (
    <>
      <SectionLabel label={t('reminders.title')} />
      {shown.map((reminder) => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          isSelected={selectedId === `reminder:${reminder.id}`}
          onTick={canEdit ? () => tickSharedReminder(reminder) : undefined}
          onPress={() => select(`reminder:${reminder.id}`)}
        />
      ))}
      {hiddenCount > 0 && (
        <Row
          icon="chevron-down"
          tone="muted"
          title={t('reminders.showMore', { number: hiddenCount })}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Row
        icon="bell-plus-outline"
        tone="accent"
        title={t(canEdit ? 'reminders.add' : 'reminders.propose')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <ReminderSheet
          title={t('reminders.newShared')}
          saveLabel={canEdit ? undefined : t('reminders.sendToParents')}
          onSave={canEdit ? addSharedReminder : propose}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
