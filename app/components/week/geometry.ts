import { TOUCH_TARGET } from '@/constants/theme';

/** How a week is drawn on a page of some width. */
export interface Geometry {
  /** With room, the week has an hour scale and a line at the present time. */
  readonly isRoomy: boolean;
  /** The margins beside the seven columns. The hour scale stands in the left one. */
  readonly margins: { readonly marginLeft: number; readonly marginRight: number };
  readonly columnWidth: number;
  readonly hourHeight: number;
  /** How many overlapping events may stand side by side. */
  readonly maxLanes: number;
}

const ROOMY_WIDTH = 560;
const TIGHT = { margins: { marginLeft: 4, marginRight: 4 }, hourHeight: 22 };
const ROOMY = { margins: { marginLeft: 52, marginRight: 12 }, hourHeight: 56 };

export function geometryFor(pageWidth: number): Geometry {
  const isRoomy = pageWidth >= ROOMY_WIDTH;
  const { margins, hourHeight } = isRoomy ? ROOMY : TIGHT;
  const columnWidth = (pageWidth - margins.marginLeft - margins.marginRight) / 7;
  const maxLanes = Math.max(2, Math.floor(columnWidth / TOUCH_TARGET));
  return { isRoomy, margins, columnWidth, hourHeight, maxLanes };
}
