import { dueFrom, type ReminderFields, reminderFieldsSchema } from '@pencilled/core/reminders';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDate } from '@/components/form/FormDate';
import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import type { ButtonProps } from '@/components/ui/Button';
import { useWallClock } from '@/hooks/use-days';
import { useZodForm } from '@/hooks/use-zod-form';

interface Props extends PropsWithChildren {
  readonly title: string;
  /** Left out, the reminder starts empty and is due at the next full hour. */
  readonly initial?: ReminderFields;
  readonly saveLabel?: string;
  readonly otherActions?: readonly ButtonProps[];
  /** Draws nothing and keeps what was typed, as while the app is locked. */
  readonly isHidden?: boolean;
  readonly onSave: (fields: ReminderFields) => Promise<unknown>;
  readonly onClose: () => void;
}

export function ReminderSheet({ initial, isHidden, children, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useWallClock();
  const form = useZodForm(reminderFieldsSchema, initial ?? { text: '', ...dueFrom({}, now) });
  const { control } = form;

  if (isHidden) return null;
  return (
    <FormSheet {...sheet} form={form}>
      <FormText control={control} name="text" label={t('reminders.text')} autoFocus={!initial} />
      <FormDate control={control} name="date" mode="date" label={t('reminders.day')} />
      <FormDate control={control} name="time" mode="time" label={t('reminders.time')} />
      {children}
    </FormSheet>
  );
}
