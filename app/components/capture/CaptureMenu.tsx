import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Block } from '@/components/ui/Block';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import type { SheetFrameProps } from '@/components/ui/SheetFrame';
import type { Capture } from '@/hooks/use-capture';

import { CameraSheet } from './CameraSheet';
import { Progress } from './Progress';

interface Props extends SheetFrameProps {
  readonly capture: Capture;
  /** Other ways in, listed after the camera, the photo library and a file. */
  readonly otherItems: readonly MenuItem[];
}

export function CaptureMenu({ capture, otherItems, children, ...frame }: Props): ReactNode {
  const { t } = useTranslation();
  const items: MenuItem[] = [
    {
      icon: 'camera-outline',
      title: t('capture.takePhoto'),
      subtitle: t('capture.takePhotoHint'),
      onPress: capture.openCamera,
    },
    {
      icon: 'image-multiple-outline',
      title: t('capture.pickPhotos'),
      subtitle: t('capture.pickPhotosHint'),
      onPress: capture.pickPhotos,
    },
    {
      icon: 'file-outline',
      title: t('capture.pickFile'),
      subtitle: t('capture.pickFileHint'),
      onPress: capture.pickFile,
    },
  ];

  return (
    <MenuSheet {...frame} items={capture.isBusy ? [] : [...items, ...otherItems]}>
      {(capture.isBusy || Boolean(capture.error)) && (
        <Block>
          {capture.isBusy && <Progress label={t('capture.preparing')} />}
          <FailureBanner error={capture.error} />
        </Block>
      )}
      {capture.roll && <CameraSheet roll={capture.roll} />}
      {children}
    </MenuSheet>
  );
}
