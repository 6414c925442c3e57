import type { FileContent, Files } from '@/services/device/files';
import { type LocalFile, photoAt } from '@/utils/local-file';

import { download, IS_IN_BROWSER, redrawAsJpeg } from '../browser/browser-files';

/** The app's folders on a phone, held in memory. */
export interface FilesStandIn extends Files {
  /** Writes a file, as a camera, a recorder or another app would. */
  add(file: FileContent): LocalFile;
  /** How many files the app holds. */
  count(): number;
  readonly sentOut: FileContent[];
}

export function createFilesStandIn(): FilesStandIn {
  const blobs = new Map<string, Blob>();
  const passing = new Set<string>();
  const sentOut: FileContent[] = [];
  let written = 0;

  function write(blob: Blob): string {
    written += 1;
    const uri = IS_IN_BROWSER ? URL.createObjectURL(blob) : `file:///${written}`;
    blobs.set(uri, blob);
    return uri;
  }

  function writePassing(blob: Blob): string {
    const uri = write(blob);
    passing.add(uri);
    return uri;
  }

  function read({ uri }: LocalFile): Blob {
    const blob = blobs.get(uri);
    if (!blob) throw new Error('The file is gone');
    return blob;
  }

  return {
    sentOut,
    count: () => blobs.size,
    add: ({ name, mimeType, content }) => ({
      name,
      mimeType,
      uri: write(new Blob([content], { type: mimeType })),
    }),
    sizeOf: async (file) => read(file).size,
    copy: async (file) => ({ ...file, uri: writePassing(read(file)) }),
    async copyAsJpeg(picture) {
      const jpeg = IS_IN_BROWSER ? await redrawAsJpeg(read(picture)) : read(picture);
      return photoAt(writePassing(jpeg));
    },
    async keep(file) {
      passing.delete(file.uri);
      return file;
    },
    async keepText(text) {
      return { uri: write(new Blob([text])), name: 'letter.txt', mimeType: 'text/plain' };
    },
    readText: async (file) => read(file).text(),
    async remove({ uri }) {
      blobs.delete(uri);
    },
    sweep: async () => passing.forEach((uri) => blobs.delete(uri)),
    appendTo: (form, field, file) => form.append(field, read(file), file.name),
    async sendOut(file) {
      sentOut.push(file);
      if (IS_IN_BROWSER) download(file);
    },
  };
}
