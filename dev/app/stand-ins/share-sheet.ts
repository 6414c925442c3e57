import type { FileContent } from '@/services/device/files';
import type { Share, ShareSheet } from '@/services/device/share-sheet';

import type { FilesStandIn } from './files';

export interface ShareSheetStandIn extends ShareSheet {
  /** Shares from another app. While Pencilled is closed, this is the share that starts it. */
  share(shared: { readonly text?: string; readonly files?: FileContent[] }): Promise<void>;
}

export function createShareSheetStandIn(disk: FilesStandIn): ShareSheetStandIn {
  const unheard: Share[] = [];
  let hear: ((share: Share) => unknown) | undefined;

  return {
    onShare(listener) {
      hear = listener;
      for (const share of unheard.splice(0)) listener(share);
      return () => {
        hear = undefined;
      };
    },
    async share({ text = '', files = [] }) {
      const share = { text, files: files.map(disk.add) };
      if (hear) await hear(share);
      else unheard.push(share);
    },
  };
}
