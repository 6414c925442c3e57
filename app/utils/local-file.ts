import { z } from 'zod';

/** A file on this phone, on its way to the server. */
export const localFileSchema = z.object({
  uri: z.string(),
  name: z.string(),
  mimeType: z.string(),
});
export type LocalFile = z.infer<typeof localFileSchema>;

export function photoAt(uri: string): LocalFile {
  return { uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

export function isPicture(file: LocalFile): boolean {
  return file.mimeType.startsWith('image/');
}
