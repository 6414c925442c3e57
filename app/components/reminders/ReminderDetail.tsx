import { capitalise } from '@pencilled/core/day-words';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { GoneNotice } from '@/components/ui/GoneNotice';
import { PageHeading } from '@/components/ui/PageHeading';
import { Row } from '@/components/ui/Row';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { useFormatDay } from '@/hooks/use-days';
import { useEditor } from '@/hooks/use-editor';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import { useTwoPages } from '@/hooks/use-two-pages';
import {
  deleteSharedReminder,
  editSharedReminder,
  tickSharedReminder,
} from '@/stores/shared-reminders';

import { DeleteReminderSheet } from './DeleteReminderSheet';
import { ReminderSheet } from './ReminderSheet';

/** The page of a shared reminder. Its sheets keep the reminder that they opened with. */
export function ReminderDetail({ id }: { readonly id: string }): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const { close } = useTwoPages();
  const reminder = useSnapshot(({ reminders }) => reminders.find((each) => each.id === id));
  const canEdit = useCan('editSchedule');
  const editor = useEditor();

  if (!reminder) return <GoneNotice />;

  const editSheet = (
    <ReminderSheet
      title={t('reminders.edit')}
      initial={reminder}
      onSave={(fields) => editSharedReminder(reminder, fields)}
      onClose={editor.close}
    />
  );
  const deleteSheet = (
    <DeleteReminderSheet
      text={reminder.text}
      onDelete={() => deleteSharedReminder(reminder).then(close)}
      onClose={editor.close}
    />
  );
  return (
    <RuledScroll>
      <PageHeading title={reminder.text} subtitle={t('reminders.shared')}>
        {reminder.done && <Badge tone="good" label={t('reminders.done')} />}
      </PageHeading>
      <Row icon="calendar-blank-outline" title={capitalise(formatDay(reminder.date, 'full'))} />
      <Row icon="clock-outline" title={reminder.time} />
      {canEdit && (
        <Block>
          <ButtonRow>
            <Button
              kind={reminder.done ? 'outline' : 'primary'}
              icon={reminder.done ? 'undo' : 'check'}
              label={t(reminder.done ? 'reminders.untick' : 'reminders.tick')}
              onPress={() => tickSharedReminder(reminder)}
            />
            <Button
              kind="outline"
              label={t('common.edit')}
              onPress={() => editor.open(editSheet)}
            />
            <Button
              kind="danger"
              label={t('common.delete')}
              onPress={() => editor.open(deleteSheet)}
            />
          </ButtonRow>
        </Block>
      )}
    </RuledScroll>
  );
}
