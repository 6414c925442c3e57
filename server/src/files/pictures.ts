import { MAX_PICTURE_MEGAPIXELS } from '@pencilled/core/limits';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { Refusal } from '../refusal';

/** Four bytes a pixel: red, green, blue and opacity. */
export interface Bitmap {
  readonly pixels: Uint8Array;
  readonly width: number;
  readonly height: number;
}

export const PICTURE_TYPE = 'image/jpeg';

const MAX_PIXELS = MAX_PICTURE_MEGAPIXELS * 1_000_000;
const SHORTER_SIDE = 2_000;
const JPEG_QUALITY = 82;

/** A small file can hold a picture that takes hundreds of megabytes to decode. */
const twoAtOnce = pLimit(2);

// Each picture is seen once, so a cache would only hold family pictures in memory.
sharp.cache(false);

function toJpeg(picture: Sharp): Promise<Buffer> {
  return picture.flatten({ background: 'white' }).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}

function refuseAsBroken(): never {
  throw new Refusal('brokenPicture');
}

export function encodeBitmap({ pixels, width, height }: Bitmap): Promise<Buffer> {
  return toJpeg(sharp(pixels, { raw: { width, height, channels: 4 } }));
}

/** The photo as an upright JPEG. Encoding it afresh leaves all of its metadata behind. */
export async function stripPhoto(bytes: Buffer): Promise<Buffer> {
  const header = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await header.metadata().catch(refuseAsBroken);
  if (width * height > MAX_PIXELS) throw new Refusal('pictureTooLarge');

  // Only the shorter side is bounded, so that a long screenshot stays wide enough to read.
  const photo = sharp(bytes, { limitInputPixels: MAX_PIXELS })
    .autoOrient()
    .resize(SHORTER_SIDE, SHORTER_SIDE, { fit: 'outside', withoutEnlargement: true });
  return twoAtOnce(() => toJpeg(photo)).catch(refuseAsBroken);
}
