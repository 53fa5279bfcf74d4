/** Longer than the gap in a double tap, and shorter than it takes to read a button. */
export const DOUBLE_TAP_MS = 400;

/** How far from the first half of a double tap the second may land. Less than the height of a row. */
export const DOUBLE_TAP_RADIUS = 32;
