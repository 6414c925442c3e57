import { TOUCH_TARGET } from '@/constants/theme';
import type { DayRoom } from '@/utils/day-layout';

/** How a week is drawn on a page of some width. */
export interface Geometry extends DayRoom {
  /** With room, the week has an hour scale and a line at the present time. */
  readonly isRoomy: boolean;
  /** Where the seven columns stand on the page. The hour scale takes the margin. */
  readonly place: { readonly marginLeft: number; readonly width: number };
  readonly columnWidth: number;
  readonly hourHeight: number;
  readonly maxSpanLanes: number;
}

export type TileFrame = Readonly<Record<'top' | 'left' | 'width' | 'height', number>>;

const PAGE_EDGE = 4;
const ROOMY_WIDTH = 500;
const TIGHT = { marginLeft: 4, marginRight: 4, hourHeight: 22, maxBlocks: 6, maxSpanLanes: 2 };
const ROOMY = { marginLeft: 52, marginRight: 16, hourHeight: 56, maxBlocks: 10, maxSpanLanes: 3 };
const TILE_GAP = 2;

export function geometryFor(pageWidth: number): Geometry {
  const isRoomy = pageWidth >= ROOMY_WIDTH;
  const { marginLeft, marginRight, ...sizes } = isRoomy ? ROOMY : TIGHT;
  const width = pageWidth - PAGE_EDGE - marginLeft - marginRight;
  const columnWidth = width / 7;
  const maxLanes = Math.max(2, Math.floor(columnWidth / TOUCH_TARGET));
  return { ...sizes, isRoomy, place: { marginLeft, width }, columnWidth, maxLanes };
}

/** Where a tile stands that starts at a column and covers some columns, or a share of one. */
export function tileFrame(
  { columnWidth }: Geometry,
  { column, columns, top, bottom }: Record<'column' | 'columns' | 'top' | 'bottom', number>,
): TileFrame {
  return {
    top: top + TILE_GAP / 2,
    height: bottom - top - TILE_GAP,
    left: column * columnWidth + TILE_GAP,
    width: columns * columnWidth - 1.5 * TILE_GAP,
  };
}
