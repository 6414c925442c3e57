/** Three notes fill a screen, so a list of them draws fewer rows ahead than other lists do. */
export const TALL_ROWS = { maxToRenderPerBatch: 4, windowSize: 3 };
