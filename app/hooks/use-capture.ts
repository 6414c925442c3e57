import { MAX_LETTER_PHOTOS } from '@pencilled/core/limits';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { services } from '@/services/device/services';
import { prepareFiles, removeFiles } from '@/services/prepare-files';
import type { LocalFile } from '@/utils/local-file';

/** The pages photographed since the camera was opened. */
export interface CameraRoll {
  readonly pages: readonly LocalFile[];
  readonly add: (pages: readonly LocalFile[]) => void;
  readonly remove: (page: LocalFile) => void;
  readonly finish: () => void;
  readonly discard: () => void;
}

export interface Capture {
  readonly openCamera: () => void;
  readonly pickPhotos: () => void;
  readonly pickFile: () => void;
  /** Null while the camera is closed. */
  readonly roll: CameraRoll | null;
  readonly isBusy: boolean;
  readonly error: unknown;
  readonly forgetError: () => void;
}

/**
 * Gets pages from the camera, the photo library or a file. `onFiles` is given passing copies that
 * are fit to send, and must remove or keep them.
 */
export function useCapture(onFiles: (files: LocalFile[]) => unknown): Capture {
  const [pages, setPages] = useState<LocalFile[] | null>(null);
  const isCameraOpen = useRef(false);
  const handing = useMutation({
    async mutationFn(getFiles: () => Promise<LocalFile[]>) {
      const files = await getFiles();
      if (files.length > 0) await onFiles(files);
    },
  });

  // Android's question locks the vault, so a sheet that asked whenever it appeared would never stay.
  async function openCamera(): Promise<void> {
    await services().camera.requestPermission();
    isCameraOpen.current = true;
    setPages([]);
  }

  function closeCamera(): void {
    isCameraOpen.current = false;
    setPages(null);
  }

  const roll: CameraRoll | null = pages && {
    pages,
    add(added) {
      if (!isCameraOpen.current) return void removeFiles(added);
      setPages((present) => present && [...present, ...added]);
    },
    remove(page) {
      setPages(pages.filter((each) => each !== page));
      void removeFiles([page]);
    },
    finish() {
      closeCamera();
      handing.mutate(async () => pages);
    },
    discard() {
      closeCamera();
      void removeFiles(pages);
    },
  };

  return {
    roll,
    openCamera,
    pickPhotos: () =>
      handing.mutate(() => services().pickers.pickPhotos(MAX_LETTER_PHOTOS).then(prepareFiles)),
    pickFile: () => handing.mutate(() => services().pickers.pickFile().then(prepareFiles)),
    isBusy: handing.isPending,
    error: handing.error,
    forgetError: handing.reset,
  };
}
