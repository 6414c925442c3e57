import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Thumbnails } from '@/components/capture/Thumbnails';
import { FormSheet } from '@/components/form/FormSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { DocumentFormValues } from '@/hooks/use-document-form';
import type { Filing, FilingTask } from '@/hooks/use-filing';
import { saveDocument } from '@/services/documents';
import type { LocalFile } from '@/utils/local-file';

import { DocumentInputs } from './DocumentInputs';
import { ReadingOutcome } from './ReadingOutcome';

interface Props {
  readonly title: string;
  readonly filing: Filing;
  readonly task: FilingTask;
  readonly files: readonly LocalFile[];
  readonly onSaved: (id: string) => void;
}

/** The card that a parent confirms. Nothing is in the vault before that. */
export function FilingCard({ title, filing, task, files, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const [percent, setPercent] = useState<number>();

  async function save(values: DocumentFormValues): Promise<void> {
    const showProgress = (share: number): void => setPercent(Math.round(share * 100));
    const edit = { ...values, version: task.saved?.version };
    await saveDocument(task.id, edit, showProgress).finally(() => setPercent(undefined));
    onSaved(task.id);
  }

  return (
    <FormSheet
      title={title}
      form={filing.form}
      saveLabel={percent ? t('vault.filing.saving', { percent }) : t('vault.filing.save')}
      onSave={save}
      onClose={filing.close}
    >
      {files.length > 0 && (
        <View style={styles.pages}>
          <Thumbnails files={files} />
          <Button
            kind="link"
            label={t('vault.filing.otherPages')}
            onPress={() => filing.goTo({ name: 'choosingPages' })}
            style={styles.change}
          />
        </View>
      )}
      {files.length > 0 && Boolean(task.saved?.pageCount) && (
        <Text variant="secondary" tone="muted">
          {t('vault.filing.replacesPages')}
        </Text>
      )}
      <ReadingOutcome step={task.step} onRead={() => filing.goTo({ name: 'reading' })} />
      <DocumentInputs control={filing.form.control} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  change: { maxWidth: '60%' },
});
