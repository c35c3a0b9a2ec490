// The geometry of a printed page, in points.

export const PAGE_SIZE = { width: 612, height: 792 };

export const PAGE_MARGINS = { top: 46, right: 54, bottom: 70, left: 54 };

export const FOOTER_HEIGHT = 32;

/** The distance from the bottom edge of the page to the bottom edge of the footer. */
export const FOOTER_OFFSET = 24;
