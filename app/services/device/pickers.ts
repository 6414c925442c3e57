import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { type LocalFile, photoAt } from '@/utils/local-file';

/** Each gives the app's own copies of what was chosen, and none if the user backs out. */
export interface Pickers {
  pickPhotos(limit: number): Promise<LocalFile[]>;
  /** One PDF or picture. */
  pickFile(): Promise<LocalFile[]>;
}

export const pickers: Pickers = {
  // The system's picker hands over only what is chosen, so it needs no permission.
  async pickPhotos(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(({ uri }) => photoAt(uri));
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'] });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mimeType: mimeType ?? 'application/octet-stream',
    }));
  },
};
