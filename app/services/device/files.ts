import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { type LocalFile, photoAt } from '@/utils/local-file';
import { sendingSize } from '@/utils/photo-size';

declare global {
  interface FormData {
    /** React Native streams such a part from the disk. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export interface FileContent {
  readonly name: string;
  readonly mimeType: string;
  readonly content: string | Uint8Array<ArrayBuffer>;
}

export interface Files {
  /** Rejects if the file is gone. */
  sizeOf(file: LocalFile): Promise<number>;
  /** A passing copy, which lasts until it is removed or swept. */
  copy(file: LocalFile): Promise<LocalFile>;
  /** A passing copy of a picture as an upright, compressed JPEG with no metadata. */
  copyAsJpeg(picture: LocalFile): Promise<LocalFile>;
  /** Moves a passing copy to where it outlives a restart. */
  keep(file: LocalFile): Promise<LocalFile>;
  /** Writes some text to where it outlives a restart. */
  keepText(text: string): Promise<LocalFile>;
  /** Rejects if the file is gone. */
  readText(file: LocalFile): Promise<string>;
  /** Deletes a copy that is the app's own. Any other file is left alone. */
  remove(file: LocalFile): Promise<void>;
  /** Deletes every passing copy, and what a camera, a picker or a recorder left behind. */
  sweep(): Promise<void>;
  appendTo(form: FormData, field: string, file: LocalFile): void;
  /** Offers it to other apps through the system's share sheet. */
  sendOut(file: FileContent): Promise<void>;
}

const PASSING_FOLDER = 'passing';
const KEPT_FOLDER = 'waiting-to-upload';
/** Where Expo's modules put what they hand over. It stays there if the app is killed just then. */
const MODULE_FOLDERS = [
  'Audio',
  'Camera',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
];
const JPEG_QUALITY = 0.8;
/** Android reports a share as done while the other app may still be reading the file. */
const ANDROID_READING_MS = 60_000;

function folder(parent: Directory, ...names: string[]): Directory {
  const directory = new Directory(parent, ...names);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** iOS moves an app's folders at each update, so a kept file is found by its name. */
function locate({ uri }: LocalFile): File {
  if (!uri.includes(`/${KEPT_FOLDER}/`)) return new File(uri);
  return new File(Paths.document, KEPT_FOLDER, Paths.basename(uri));
}

/** iOS spells one folder both with and without `/private`. */
function isOurs(file: File): boolean {
  const pathOf = ({ uri }: File | Directory): string => uri.replace('///private/', '///');
  const ourFolders = [Paths.cache, Paths.document, ...Object.values(Paths.appleSharedContainers)];
  return ourFolders.some((ours) => pathOf(file).startsWith(pathOf(ours)));
}

async function moveInto(directory: Directory, file: LocalFile): Promise<LocalFile> {
  const moved = new File(directory, randomUUID());
  await locate(file).move(moved);
  return { ...file, uri: moved.uri };
}

function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  async sizeOf(file) {
    const { exists, size } = locate(file);
    if (!exists) throw new Error('The file is gone');
    return size;
  },

  async copy(file) {
    const copy = new File(folder(Paths.cache, PASSING_FOLDER), randomUUID());
    await locate(file).copy(copy);
    return { ...file, uri: copy.uri };
  },

  async copyAsJpeg(picture) {
    const editor = ImageManipulator.manipulate(locate(picture).uri);
    const original = await editor.renderAsync();
    const resized = await editor.resize(sendingSize(original)).renderAsync();
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    for (const bitmap of [editor, original, resized]) bitmap.release();
    return moveInto(folder(Paths.cache, PASSING_FOLDER), photoAt(saved.uri));
  },

  keep: (file) => moveInto(folder(Paths.document, KEPT_FOLDER), file),

  async keepText(text) {
    const file = new File(folder(Paths.document, KEPT_FOLDER), randomUUID());
    file.write(text);
    return { uri: file.uri, name: 'letter.txt', mimeType: 'text/plain' };
  },

  readText: (file) => locate(file).text(),

  async remove(file) {
    const located = locate(file);
    if (isOurs(located)) deleteIfThere(located);
  },

  async sweep() {
    for (const name of [PASSING_FOLDER, ...MODULE_FOLDERS]) {
      deleteIfThere(new Directory(Paths.cache, name));
    }
  },

  appendTo(form, field, file) {
    form.append(field, { uri: locate(file).uri, name: file.name, type: file.mimeType });
  },

  async sendOut({ name, mimeType, content }) {
    const envelope = folder(Paths.cache, PASSING_FOLDER, randomUUID());
    const file = new File(envelope, name.replace(/[^\p{L}\p{N} .-]/gu, '_'));
    try {
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    } finally {
      if (Platform.OS === 'android') setTimeout(deleteIfThere, ANDROID_READING_MS, envelope);
      else deleteIfThere(envelope);
    }
  },
};
