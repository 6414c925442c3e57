import { MAX_LETTER_CHARACTERS } from '@pencilled/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import { useZodForm } from '@/hooks/use-zod-form';

interface Props {
  readonly onSend: (letter: { text: string }) => Promise<void>;
  readonly onClose: () => void;
}

const pastedSchema = z.object({ text: z.string().trim().min(1).max(MAX_LETTER_CHARACTERS) });

export function PasteSheet({ onSend, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(pastedSchema, { text: '' });

  return (
    <FormSheet
      title={t('inbox.paste.title')}
      form={form}
      saveLabel={t('inbox.send')}
      onSave={onSend}
      onClose={onClose}
    >
      <FormText
        multiline
        autoFocus
        control={form.control}
        name="text"
        label={t('inbox.paste.label')}
        hint={t('inbox.paste.advice')}
        style={styles.text}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 160 } });
