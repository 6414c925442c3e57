import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { type LocalFile, photoAt } from '@/utils/local-file';

export interface Shutter {
  /** The photo as the camera wrote it, or none if the camera has closed meanwhile. */
  press(): Promise<LocalFile[]>;
}

export interface ViewfinderProps {
  readonly ref: Ref<Shutter>;
  readonly hasTorch: boolean;
  readonly onReady: () => void;
  readonly onFail: () => void;
}

export interface Camera {
  isPermitted(): Promise<boolean>;
  /** Asks the user where the system still lets the app ask. */
  requestPermission(): Promise<void>;
  /** Fills its parent with what the camera sees. */
  readonly Viewfinder: (props: ViewfinderProps) => ReactNode;
}

function Viewfinder({ ref, hasTorch, onReady, onFail }: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async press() {
      const picture = await view.current?.takePictureAsync();
      return picture ? [photoAt(picture.uri)] : [];
    },
  }));

  return (
    <CameraView
      ref={view}
      facing="back"
      responsiveOrientationWhenOrientationLocked
      enableTorch={hasTorch}
      onCameraReady={onReady}
      onMountError={onFail}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function isPermitted(): Promise<boolean> {
  return (await ExpoCamera.getCameraPermissionsAsync()).granted;
}

export const camera: Camera = {
  isPermitted,
  async requestPermission() {
    // On Android even a needless request pauses the app, which would lock the vault.
    if (!(await isPermitted())) await ExpoCamera.requestCameraPermissionsAsync();
  },
  Viewfinder,
};
