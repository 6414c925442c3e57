import type { FileContent } from '@/services/device/files';
import { sendingSize } from '@/utils/photo-size';

/** The stand-ins also run under Jest, which has no page. */
export const IS_IN_BROWSER = typeof document !== 'undefined';

async function toContent(file: File): Promise<FileContent> {
  const content = new Uint8Array(await file.arrayBuffer());
  return { name: file.name, mimeType: file.type, content };
}

/** Opens the browser's own file chooser. */
export async function chooseFiles(accept: string, multiple: boolean): Promise<FileContent[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(Array.from(input.files ?? [], toContent));
}

export async function redrawAsJpeg(picture: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(picture);
  const { width, height } = sendingSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

export function download({ name, mimeType, content }: FileContent): void {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
