/** Draws the app's icons and its splash picture: a ringed diary page with a date pencilled in. */
import sharp from 'sharp';

import { COLOURS } from '../app/constants/theme';

const { accent, page, line, highlighter, ringSide, ringTop, text, warningWash } = COLOURS.light;
const PENCIL = '#ffb74d';
const ERASER = '#f06292';
const RING_HEIGHTS = [330, 450, 570, 690];
const PENCIL_PLACE = 'translate(560 650) rotate(-48)';

function rings(paint: string): string {
  const ring = (y: number): string =>
    `<rect x="196" y="${y - 19}" width="116" height="38" rx="19" ${paint}/>`;
  return RING_HEIGHTS.map(ring).join('');
}

const DIARY = `
  <rect x="246" y="222" width="520" height="580" rx="48" fill="${page}"/>
  <rect x="362" y="320" width="250" height="28" rx="14" fill="${accent}"/>
  <rect x="362" y="436" width="200" height="22" rx="11" fill="${line}"/>
  <rect x="362" y="520" width="150" height="22" rx="11" fill="${line}"/>
  <rect x="350" y="620" width="236" height="68" rx="16" fill="${highlighter}"/>
  <rect x="378" y="646" width="184" height="16" rx="8" fill="${text}"/>
  ${rings(`fill="${ringTop}" stroke="${ringSide}" stroke-width="10"`)}
  <g transform="${PENCIL_PLACE}">
    <path d="M0 0 96-44V44Z" fill="${warningWash}"/>
    <path d="M0 0 36-16.5V16.5Z" fill="${text}"/>
    <rect x="320" y="-44" width="100" height="88" rx="24" fill="${ERASER}"/>
    <rect x="96" y="-44" width="260" height="88" fill="${PENCIL}"/>
    <rect x="340" y="-44" width="22" height="88" fill="${ringTop}"/>
  </g>`;

/** Android tints this itself, so it is one colour with holes. */
const SILHOUETTE = `
  <mask id="shape">
    <rect x="246" y="222" width="520" height="580" rx="48" fill="white"/>
    ${rings('fill="white" stroke="black" stroke-width="24" paint-order="stroke"')}
    <path d="M380 334H590M380 654H510" stroke="black" stroke-width="32" stroke-linecap="round"/>
    <path d="M0 0 96-44H420V44H96Z" transform="${PENCIL_PLACE}" fill="white" stroke="black"
      stroke-width="48" stroke-linejoin="round" paint-order="stroke"/>
  </mask>
  <rect width="1024" height="1024" fill="white" mask="url(#shape)"/>`;

function scaled(scale: number, drawing: string): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-524 -512)">${drawing}</g>`;
}

async function draw(name: string, pixels: number, drawing: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).resize(pixels).png().toFile(`app/assets/${name}.png`);
}

await draw(
  'icon',
  1024,
  `<rect width="1024" height="1024" fill="${accent}"/>${scaled(1.1, DIARY)}`,
);
await draw(
  'splash',
  640,
  `<circle cx="512" cy="512" r="512" fill="${accent}"/>${scaled(0.95, DIARY)}`,
);
await draw('adaptive-icon', 1024, scaled(0.75, DIARY));
await draw('monochrome-icon', 1024, scaled(0.75, SILHOUETTE));
await draw('notification-icon', 96, scaled(1.4, SILHOUETTE));
