import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Progress } from '@/components/capture/Progress';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { showFailure } from '@/stores/toast-store';
import { removeQueuedLetter, retryQueuedLetter } from '@/stores/uploads-store';
import { failureText } from '@/utils/failure';
import { canRetryHelp } from '@/utils/letter-failures';
import type { QueuedLetter } from '@/utils/queued-letter';

interface Props {
  readonly letter: QueuedLetter;
  readonly onRemoved: () => void;
}

/** The page of a letter that is still on the phone. */
export function QueuedPage({ letter, onRemoved }: Props): ReactNode {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  const { failure, progress = 0 } = letter;

  function remove(): void {
    onRemoved();
    removeQueuedLetter(letter).catch(showFailure);
  }

  if (!failure) {
    return (
      <Notice
        icon="cloud-upload-outline"
        title={t('inbox.queued.sending')}
        text={t('inbox.queued.sendingText')}
      >
        {progress < 1 ? (
          <Progress
            label={t('inbox.queued.sent', { percent: Math.round(progress * 100) })}
            share={progress}
          />
        ) : (
          <Progress label={t('inbox.queued.checking')} />
        )}
      </Notice>
    );
  }

  const isOffline = failure.code === 'offline';
  return (
    <Notice
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.needsConnection' : 'inbox.queued.notSent')}
      text={isOffline ? t('inbox.queued.offlineText') : failureText(failure)}
    >
      {canRetryHelp(failure.code) && (
        <Button label={t('common.retry')} onPress={() => retryQueuedLetter(letter)} />
      )}
      <Button kind="quiet" label={t('common.delete')} onPress={() => setIsRemoving(true)} />
      {isRemoving && (
        <ConfirmSheet
          title={t('inbox.deletion.title')}
          text={t('inbox.deletion.textOfQueued')}
          confirm={{ label: t('inbox.deletion.confirm'), onPress: remove }}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Notice>
  );
}
