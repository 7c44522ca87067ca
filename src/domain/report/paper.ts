import type { PaperSize } from "../types";

/** In points, like every length in a report. */
export interface PaperDimensions {
  width: number;
  height: number;
}

export const PAPER_DIMENSIONS: Record<PaperSize, PaperDimensions> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
  long: { width: 612, height: 936 },
  legal: { width: 612, height: 1008 },
};

export const PAGE_PADDING = { top: 36, side: 36, bottom: 15 } as const;
export const PAGE_FOOTER_HEIGHT = 18;
/** A page is this much shorter than its paper, so that rounding cannot add a blank sheet. */
const ROUNDING_TOLERANCE = 12;

/** Returns the area inside the page's padding and above its footer. */
export function getContentArea({ width, height }: PaperDimensions): PaperDimensions {
  return {
    width: width - 2 * PAGE_PADDING.side,
    height:
      height - PAGE_PADDING.top - PAGE_PADDING.bottom - PAGE_FOOTER_HEIGHT - ROUNDING_TOLERANCE,
  };
}
