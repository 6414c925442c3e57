import { validEventSchema } from '@pencilled/core/event-rules';
import type { EventFields } from '@pencilled/core/events';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import { useMembers } from '@/hooks/use-snapshot';
import { useZodForm } from '@/hooks/use-zod-form';
import { withoutFormerMembers } from '@/utils/event-form';

import { AudienceChoices } from './AudienceChoices';
import { ClashWarning } from './ClashWarning';
import { RepeatFields } from './form/RepeatFields';
import { TakerField } from './form/TakerField';
import { WhenFields } from './form/WhenFields';

interface Props extends PropsWithChildren {
  readonly title: string;
  readonly initial: EventFields;
  /** The saved event that is being changed, if there is one. */
  readonly eventId?: string;
  /** False for one occurrence of a series. */
  readonly mayRepeat?: boolean;
  readonly saveLabel?: string;
  readonly onSave: (event: EventFields) => Promise<unknown>;
  readonly onClose: () => void;
}

/** The event form. Its children stand above the fields. */
export function EventSheet(props: Props): ReactNode {
  const { initial, eventId, mayRepeat = true, children, ...sheet } = props;
  const { t } = useTranslation();
  const members = useMembers();
  const schema = validEventSchema((problem) => t(`calendar.problems.${problem}`));
  const form = useZodForm(schema, withoutFormerMembers(initial, members));
  const { control } = form;
  const event = useWatch({ control, compute: (values: EventFields) => values });
  const { errors, isSubmitted } = useFormState({ control });

  function change(changed: EventFields): void {
    form.setValues(changed, { shouldDirty: true });
    // One field can mend another's problem, so all are checked again.
    if (isSubmitted) void form.trigger();
  }

  return (
    <FormSheet {...sheet} form={form}>
      {children}
      <FormText control={control} name="title" label={t('calendar.form.title')} />
      <Field label={t('calendar.form.audience')} error={errors.childIds?.message}>
        <AudienceChoices value={event} onChange={(chosen) => change({ ...event, ...chosen })} />
      </Field>
      <WhenFields event={event} errors={errors} onChange={change} />
      <ClashWarning event={event} exceptId={eventId} />
      {mayRepeat && <RepeatFields event={event} errors={errors} onChange={change} />}
      <FormText control={control} name="place" label={t('calendar.form.place')} />
      <TakerField event={event} onChange={change} />
      <FormText control={control} name="note" label={t('calendar.form.note')} multiline />
    </FormSheet>
  );
}
