export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 10, control: 14, card: 18, sheet: 26, pill: 999 } as const;

export const TYPE_SCALE = {
  overline: 11,
  caption: 13,
  label: 14,
  body: 16,
  title: 19,
  statValue: 24,
  headline: 28,
  display: 38,
} as const;

export const FONTS = {
  regular: "Figtree-Regular",
  medium: "Figtree-Medium",
  semibold: "Figtree-SemiBold",
  bold: "Figtree-Bold",
} as const;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24 } as const;

export const MIN_TOUCH_TARGET = 48;
export const CONTROL_HEIGHT = 52;
export const DISABLED_OPACITY = 0.4;

/** Text follows the font size setting up to this factor. */
export const MAX_FONT_SCALE = 2;
/** The factor for headlines, which are already large, and for text in grids and charts. */
export const CAPPED_FONT_SCALE = 1.3;

export const DURATION_MS = { control: 160, sheet: 200, figure: 400 } as const;

/** Props for virtualized lists: one screen of rows at first, and two more on each side later. */
export const LIST_WINDOW = { initialNumToRender: 14, windowSize: 5 } as const;
