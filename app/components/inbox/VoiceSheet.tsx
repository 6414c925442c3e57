import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ButtonProps } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useVoiceNote } from '@/hooks/use-voice-note';
import { services } from '@/services/device/services';
import { prepareFiles } from '@/services/prepare-files';
import { formatDuration } from '@/utils/duration';
import { toFailure } from '@/utils/failure';
import type { LocalFile } from '@/utils/local-file';

import { RoundButton } from './RoundButton';
import { VoicePlayer } from './VoicePlayer';

interface Props {
  readonly onSend: (letter: { files: LocalFile[] }) => Promise<void>;
  readonly onClose: () => void;
}

export function VoiceSheet({ onSend, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { file, seconds, ...note } = useVoiceNote();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const sending = useMutation({
    mutationFn: async (recorded: LocalFile) => onSend({ files: await prepareFiles([recorded]) }),
  });
  const isRecording = seconds !== undefined;

  function actions(): ButtonProps[] {
    if (file) {
      return [
        { kind: 'quiet', label: t('inbox.voice.again'), onPress: note.discard },
        { label: t('inbox.send'), isBusy: sending.isPending, onPress: () => sending.mutate(file) },
      ];
    }
    if (toFailure(note.error).code !== 'permissionDenied') return [];
    const onPress = (): void => void services().system.openSettings();
    return [{ kind: 'outline', label: t('common.openSettings'), onPress }];
  }

  function leave(): void {
    if (isRecording || file || note.isBusy) setIsAskingToDiscard(true);
    else onClose();
  }

  function discard(): void {
    note.discard();
    onClose();
  }

  return (
    <Sheet
      title={t('inbox.kinds.voice')}
      actions={actions()}
      error={note.error ?? sending.error}
      onClose={leave}
    >
      {file ? (
        <VoicePlayer getSound={() => ({ uri: file.uri })} />
      ) : (
        <View style={styles.recorder}>
          <Text variant="display" tone={isRecording ? 'text' : 'muted'}>
            {formatDuration(seconds ?? 0)}
          </Text>
          <RoundButton
            size={80}
            icon={isRecording ? 'stop' : 'microphone'}
            tone={isRecording ? 'danger' : 'accent'}
            label={t(isRecording ? 'inbox.voice.stop' : 'inbox.voice.record')}
            disabled={note.isBusy}
            onPress={isRecording ? note.stop : note.record}
          />
          <Text tone="muted" style={styles.advice}>
            {t('inbox.voice.advice')}
          </Text>
        </View>
      )}
      {isAskingToDiscard && (
        <ConfirmSheet
          title={t('inbox.voice.discardTitle')}
          text={t('inbox.voice.discardText')}
          confirm={{ label: t('common.delete'), onPress: discard }}
          onClose={() => setIsAskingToDiscard(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  recorder: { alignItems: 'center', gap: 16 },
  advice: { textAlign: 'center' },
});
