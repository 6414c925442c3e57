import { capitalise } from '@pencilled/core/day-words';
import { type ReactNode, useState } from 'react';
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
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import { useTwoPages } from '@/hooks/use-two-pages';
import {
  deleteSharedReminder,
  saveSharedReminder,
  tickSharedReminder,
} from '@/stores/shared-reminders';

import { DeleteReminderSheet } from './DeleteReminderSheet';
import { ReminderSheet } from './ReminderSheet';

/** The page of a shared reminder. */
export function ReminderDetail({ id }: { readonly id: string }): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const { close } = useTwoPages();
  const reminder = useSnapshot(({ reminders }) => reminders.find((each) => each.id === id));
  const canEdit = useCan('editSchedule');
  const [sheet, setSheet] = useState<'edit' | 'delete'>();
  const closeSheet = (): void => setSheet(undefined);

  if (!reminder) return <GoneNotice />;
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
            <Button kind="outline" label={t('common.edit')} onPress={() => setSheet('edit')} />
            <Button kind="danger" label={t('common.delete')} onPress={() => setSheet('delete')} />
          </ButtonRow>
        </Block>
      )}
      {sheet === 'edit' && (
        <ReminderSheet
          title={t('reminders.edit')}
          initial={reminder}
          onSave={(fields) => saveSharedReminder({ ...reminder, ...fields })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'delete' && (
        <DeleteReminderSheet
          text={reminder.text}
          onDelete={() => deleteSharedReminder(id).then(close)}
          onClose={closeSheet}
        />
      )}
    </RuledScroll>
  );
}
