import { lettering, toJpeg } from './drawing';

const WIDTH = 1000;
const HEIGHT = 720;

/** A photo of a notice on a cork board. Its first line is its title. */
export function drawPoster(text: string): Promise<Buffer> {
  const [title = '', ...lines] = text.split('\n');
  return toJpeg(WIDTH, HEIGHT, [
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="#b98d5c"/>`,
    '<g transform="rotate(-2 500 360)">',
    '<rect x="70" y="70" width="860" height="580" fill="#fffdf4"/>',
    '<circle cx="500" cy="105" r="14" fill="#b3261e"/>',
    lettering(title, 130, 250, { size: 76, colour: '#0d4a73', isBold: true }),
    ...lines.map((line, row) => lettering(line, 130, 360 + row * 72, { size: 42 })),
    '</g>',
  ]);
}
