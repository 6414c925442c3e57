import { type NoteFields, noteFieldsSchema } from '@pencilled/core/notes';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import type { ButtonProps } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import type { SheetFrameProps } from '@/components/ui/SheetFrame';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useChildren } from '@/hooks/use-snapshot';
import { useZodForm } from '@/hooks/use-zod-form';

interface Props extends SheetFrameProps {
  readonly initial: NoteFields;
  readonly saveLabel?: string;
  readonly otherActions?: readonly ButtonProps[];
  readonly onSave: (note: NoteFields) => Promise<unknown>;
}

export function NoteSheet({ initial, children, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(noteFieldsSchema, initial);
  const { control } = form;
  const { field: about } = useController({ control, name: 'childId' });
  const { field: remembered } = useController({ control, name: 'remembered' });
  const subjects = useChildren().map(({ id, displayName, colour }) => ({
    value: id,
    label: displayName,
    colour,
  }));

  function chooseSubject(childId: string | null): void {
    about.onChange(childId);
    // A note about no child has no page of its own, so the chat is its only use.
    if (childId === null) remembered.onChange(true);
  }

  return (
    <FormSheet {...sheet} form={form}>
      <FormText
        control={control}
        name="text"
        label={t('family.notes.text')}
        placeholder={t('family.notes.placeholder')}
        multiline
        autoFocus={initial.text === ''}
      />
      <Field label={t('family.notes.about')}>
        <Choices
          role="radio"
          choices={[...subjects, { value: null, label: t('common.wholeFamily') }]}
          chosen={[about.value]}
          onPress={chooseSubject}
        />
      </Field>
      <View style={styles.fullWidth}>
        <SwitchRow
          title={t('family.notes.mayBeUsed')}
          subtitle={t(remembered.value ? 'family.notes.chatKnows' : 'family.notes.chatDoesNotKnow')}
          value={remembered.value}
          disabled={about.value === null}
          onChange={remembered.onChange}
        />
      </View>
      {children}
    </FormSheet>
  );
}

// A row brings its own margins, and so does the sheet.
const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -16 } });
