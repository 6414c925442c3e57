import { MAX_LETTER_PHOTOS } from '@pencilled/core/limits';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import type { CameraRoll } from '@/hooks/use-capture';
import { themedStyles } from '@/hooks/use-theme';
import type { Shutter } from '@/services/device/camera';
import { services } from '@/services/device/services';
import { prepareFiles } from '@/services/prepare-files';
import { showFailure } from '@/stores/toast-store';

import { Thumbnails } from './Thumbnails';

const SHUTTER_SIZE = 72;

export function LiveCamera({ roll }: { readonly roll: CameraRoll }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Viewfinder } = services().camera;
  const shutter = useRef<Shutter>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [hasTorch, setHasTorch] = useState(false);
  const taking = useMutation({
    mutationFn: async () => prepareFiles((await shutter.current?.press()) ?? []),
    onSuccess: (pages) => roll.add(pages),
    onError: showFailure,
  });

  if (state === 'failed') {
    const [title, text] = [t('capture.camera.failedTitle'), t('capture.camera.failedText')];
    return <Notice icon="camera-off-outline" title={title} text={text} />;
  }

  const isFull = roll.pages.length >= MAX_LETTER_PHOTOS;
  const hint = roll.pages.length === 0 ? 'capture.camera.firstHint' : 'capture.camera.nextHint';
  return (
    <>
      <View style={styles.viewfinder}>
        <Viewfinder
          ref={shutter}
          hasTorch={hasTorch}
          onReady={() => setState('ready')}
          onFail={() => setState('failed')}
        />
        <View style={styles.taken}>
          <Thumbnails files={roll.pages} onRemove={roll.remove} />
        </View>
      </View>
      <Text variant="secondary" tone="muted" aria-live="polite" style={styles.hint}>
        {t(isFull ? 'errors.tooManyPhotos' : hint)}
      </Text>
      <View style={styles.controls}>
        <View style={styles.side}>
          <IconButton
            icon={hasTorch ? 'flashlight' : 'flashlight-off'}
            tone="text"
            label={t(hasTorch ? 'capture.camera.torchOff' : 'capture.camera.torchOn')}
            onPress={() => setHasTorch(!hasTorch)}
          />
        </View>
        <Touchable
          aria-label={t('capture.camera.shutter')}
          disabled={state !== 'ready' || taking.isPending || isFull}
          onPress={taking.mutate}
          style={styles.shutter}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        <View style={styles.side}>
          {roll.pages.length > 0 && (
            <Button label={t('common.done')} disabled={taking.isPending} onPress={roll.finish} />
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  viewfinder: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colours.desk,
  },
  taken: { padding: 12 },
  hint: { paddingHorizontal: 16, paddingTop: 12, textAlign: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8, paddingVertical: 16 },
  side: { flex: 1, alignItems: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 3,
    borderColor: colours.onDarkroom,
    borderRadius: SHUTTER_SIZE / 2,
  },
  shutterDisc: { flex: 1, borderRadius: SHUTTER_SIZE / 2, backgroundColor: colours.onDarkroom },
}));
