/** A section this wide shows its list and its detail side by side. */
export const SPLIT_WIDTH = 600;
/** A window this wide has a rail in place of the bottom bar. */
export const RAIL_WIDTH = 900;
export const RAIL_TAB_WIDTH = 84;
/** Forms, sheets and running text grow no wider. */
export const READABLE_WIDTH = 520;
/** The desk that shows beside a page, and between two. */
export const PAGE_MARGIN = 8;
export const PAGE_GAP = 12;
/** Room at the end of a list, so that its last row scrolls clear of the round add button. */
export const ADD_BUTTON_CLEARANCE = 84;
