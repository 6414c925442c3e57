import * as Linking from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';
import { z } from 'zod';

import type { Stop } from '@/utils/emitter';
import type { LocalFile } from '@/utils/local-file';

/** What another app handed over. A link is text. Both are empty if it could not be taken. */
export interface Share {
  readonly text: string;
  readonly files: readonly LocalFile[];
}

export interface ShareSheet {
  /** Also hears the share that started the app. Each is heard once. */
  onShare(listener: (share: Share) => unknown): Stop;
}

const EXTENSION_LINK = /^[\w+.-]+:\/\/dataUrl=\w+[^#]*#(media|file|text|weburl)$/;

const androidFileSchema = z.object({ contentUri: z.string(), filePath: z.string().nullish() });
/** The module ends a list of one file with an entry that is no file. */
const androidShareSchema = z.object({ files: z.array(androidFileSchema.nullable().catch(null)) });

/**
 * Android's module copies a file into our cache under its own name, so a later file of that name
 * overwrites it. For one in the phone's storage it gives a path that we may not read.
 */
function androidUrisIn(value: unknown): string[] {
  const files = androidShareSchema.safeParse(value).data?.files.flatMap((file) => file ?? []) ?? [];
  return files.map(({ contentUri, filePath }, index) => {
    const isOverwritten = files.slice(index + 1).some((later) => later.filePath === filePath);
    if (!filePath || filePath.startsWith('/storage/') || isOverwritten) return contentUri;
    return `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
  });
}

function toShare(value: string): Share {
  const { text, files } = parseShareIntent(value, {});
  const androidUris = androidUrisIn(value);
  return {
    text: text ?? '',
    files: (files ?? []).map(({ path, fileName, mimeType }, index) => ({
      uri: androidUris[index] ?? path,
      name: fileName || 'file',
      mimeType: mimeType || 'application/octet-stream',
    })),
  };
}

/**
 * On iOS the share extension opens the app with a link that says where it left the share. Given
 * any other link, the module would hand back the link itself as shared text.
 */
function askForShareAt(url: string | null): void {
  if (url && EXTENSION_LINK.test(url)) ShareIntentModule?.getShareIntent(url);
}

/** Android holds back a share that started the activity. Later ones come by themselves. */
function askForStartingShare(): void {
  if (Platform.OS === 'android') ShareIntentModule?.getShareIntent('');
}

export const shareSheet: ShareSheet = {
  onShare(listener) {
    const subscriptions = [
      ShareIntentModule?.addListener('onChange', ({ value }) => {
        void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
        listener(toShare(value));
      }),
      ShareIntentModule?.addListener('onError', () => listener({ text: '', files: [] })),
      Linking.addEventListener('url', ({ url }) => askForShareAt(url)),
      AppState.addEventListener('change', (state) => state === 'active' && askForStartingShare()),
    ];
    askForShareAt(Linking.getLinkingURL());
    askForStartingShare();
    return () => subscriptions.forEach((subscription) => subscription?.remove());
  },
};
