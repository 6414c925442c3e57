import { type ReactNode, useEffect, useImperativeHandle } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Camera, ViewfinderProps } from '@/services/device/camera';
import type { FileContent } from '@/services/device/files';

import type { FilesStandIn } from './files';
import { createPickersStandIn } from './pickers';

export interface CameraStandIn extends Camera {
  /** What the next press of the shutter photographs. With nothing set, a browser asks. */
  willSee(picture: FileContent): void;
  setPermitted(isPermitted: boolean): void;
  timesAsked(): number;
}

export function createCameraStandIn(files: FilesStandIn): CameraStandIn {
  const lens = createPickersStandIn(files);
  let isPermitted = true;
  let timesAsked = 0;

  function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
    useImperativeHandle(ref, () => ({ press: () => lens.pickPhotos(1) }));
    useEffect(onReady, [onReady]);
    return (
      <Notice icon="camera-outline" title="No camera here" text="The shutter asks for a picture." />
    );
  }

  return {
    Viewfinder,
    willSee: (picture) => lens.willChoose([picture]),
    setPermitted(value) {
      isPermitted = value;
    },
    isPermitted: async () => isPermitted,
    async requestPermission() {
      timesAsked += 1;
    },
    timesAsked: () => timesAsked,
  };
}
