export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Enough for the small print of an A4 page. Counting pixels keeps a long screenshot legible. */
const MAX_PIXELS = 5_000_000;

/** The size at which a photo is sent. A small one is never enlarged. */
export function sendingSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(MAX_PIXELS / (width * height)));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
