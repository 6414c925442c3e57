import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import type { CameraRoll } from '@/hooks/use-capture';
import { services } from '@/services/device/services';

import { Darkroom } from './Darkroom';
import { LiveCamera } from './LiveCamera';

/** Photographs several pages, one after another. */
export function CameraSheet({ roll }: { readonly roll: CameraRoll }): ReactNode {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const close = roll.pages.length > 0 ? () => setIsAskingToDiscard(true) : roll.discard;

  return (
    <Darkroom title={t('capture.camera.title')} onClose={close}>
      {permission === 'granted' && <LiveCamera roll={roll} />}
      {permission === 'denied' && (
        <Notice
          icon="camera-off-outline"
          title={t('capture.camera.deniedTitle')}
          text={t('capture.camera.deniedText')}
          action={{
            label: t('common.openSettings'),
            onPress: () => void services().system.openSettings(),
          }}
        />
      )}
      {isAskingToDiscard && (
        <ConfirmSheet
          title={t('capture.camera.discardTitle')}
          text={t('capture.camera.discardText')}
          confirm={{ label: t('common.form.discard'), onPress: roll.discard }}
          onClose={() => setIsAskingToDiscard(false)}
        />
      )}
    </Darkroom>
  );
}
