import { isChild } from '@pencilled/core/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { Choices } from '@/components/ui/Choices';
import { useMembers } from '@/hooks/use-snapshot';

import type { EventPartProps } from './event-part';

export function TakerField({ event, onChange }: Omit<EventPartProps, 'errors'>): ReactNode {
  const { t } = useTranslation();
  const adults = useMembers().filter((member) => !isChild(member));

  return (
    <Field label={t('calendar.form.taker')}>
      <Choices
        role="radio"
        choices={[
          { value: null, label: t('calendar.form.noTaker') },
          ...adults.map(({ id, displayName }) => ({ value: id, label: displayName })),
        ]}
        chosen={[event.takerId]}
        onPress={(takerId) => onChange({ ...event, takerId })}
      />
    </Field>
  );
}
