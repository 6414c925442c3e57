import sharp from 'sharp';

interface Lettering {
  readonly size: number;
  readonly colour?: string;
  readonly isBold?: boolean;
}

const SANS = "'Liberation Sans', Arial, 'DejaVu Sans', sans-serif";
export const MONO = "'Liberation Mono', 'DejaVu Sans Mono', Menlo, monospace";

export function escaped(words: string): string {
  return words.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export function lettering(words: string, x: number, y: number, style: Lettering): string {
  const { size, colour = '#14181c', isBold } = style;
  return `<text x="${x}" y="${y}" font-size="${size}" fill="${colour}"
    font-weight="${isBold ? 700 : 400}">${escaped(words)}</text>`;
}

export function toJpeg(width: number, height: number, parts: readonly string[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    font-family="${SANS}">${parts.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
