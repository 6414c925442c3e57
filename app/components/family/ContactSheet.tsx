import { type Contact, contactFieldsSchema } from '@pencilled/core/contacts';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import { TextField } from '@/components/form/TextField';
import { useNewId } from '@/hooks/use-new-id';
import { useZodForm } from '@/hooks/use-zod-form';
import { services } from '@/services/device/services';
import { queueWrite } from '@/stores/outbox-store';

interface Props {
  /** Left out for a new one. */
  readonly contact?: Contact;
  readonly onClose: () => void;
}

export function ContactSheet({ contact, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const newId = useNewId();
  const [before] = useState(contact);
  const form = useZodForm(contactFieldsSchema, contact ?? { name: '', phone: '', relation: '' });
  const { control } = form;
  const phone = useController({ control, name: 'phone' });

  return (
    <FormSheet
      title={t(contact ? 'family.contacts.edit' : 'family.contacts.new')}
      form={form}
      onSave={(fields) =>
        queueWrite({
          kind: 'saveContact',
          id: contact?.id ?? newId,
          writeId: services().phone.randomId(),
          body: { ...fields, before },
        })
      }
      onClose={onClose}
    >
      <FormText
        control={control}
        name="name"
        label={t('family.contacts.name')}
        autoCapitalize="words"
        autoFocus={!contact}
      />
      <TextField
        label={t('family.contacts.phone')}
        inputMode="tel"
        value={phone.field.value}
        onChangeText={phone.field.onChange}
        error={phone.fieldState.error && t('family.contacts.badPhone')}
      />
      <FormText
        control={control}
        name="relation"
        label={t('family.contacts.relation')}
        placeholder={t('family.contacts.relationPlaceholder')}
      />
    </FormSheet>
  );
}
