import { newItemSchema } from '@pencilled/core/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import { useNewId } from '@/hooks/use-new-id';
import { useZodForm } from '@/hooks/use-zod-form';
import { addChecklistItem } from '@/services/trips';

interface Props {
  readonly title: string;
  readonly tripId: string;
  readonly memberId: string;
  readonly onClose: () => void;
}

export function NewItemSheet({ tripId, memberId, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const form = useZodForm(newItemSchema, { id, memberId, text: '' });

  return (
    <FormSheet {...sheet} form={form} onSave={(item) => addChecklistItem(tripId, item)}>
      <FormText
        autoFocus
        control={form.control}
        name="text"
        label={t('trips.item.text')}
        placeholder={t('trips.item.example')}
      />
    </FormSheet>
  );
}
