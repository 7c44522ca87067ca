const LIGHT_COLORS = {
  screenBackground: "#F5F3EE",
  surface: "#FFFFFF",
  surfaceInset: "#EFECE6",
  foreground: "#1A1917",
  onForeground: "#FCFBF9",
  foregroundMuted: "#666158",
  outline: "#E4E0D8",
  outlineControl: "#CBC5BA",
  scrim: "#1A191780",
  hours: "#1B7256",
  hoursContainer: "#E0F0E8",
  dayOff: "#B03427",
  dayOffContainer: "#FAE6E2",
  statusWarning: "#855600",
  statusWarningContainer: "#FBEFD5",
  noteTask: "#2F62A8",
  noteLearning: "#6A4FB0",
  noteReminder: "#A03C76",
  statusError: "#B03427",
  statusErrorContainer: "#FAE6E2",
  pressed: "#8A847833",
};

export type Palette = typeof LIGHT_COLORS;
export type ColorName = keyof Palette;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: Palette = {
  screenBackground: "#131211",
  surface: "#1E1D1B",
  surfaceInset: "#2B2926",
  foreground: "#F5F3EE",
  onForeground: "#1A1917",
  foregroundMuted: "#ABA59B",
  outline: "#302E2A",
  outlineControl: "#4C4943",
  scrim: "#000000A6",
  hours: "#62C69E",
  hoursContainer: "#18332A",
  dayOff: "#F28B7A",
  dayOffContainer: "#3D211D",
  statusWarning: "#E8B65A",
  statusWarningContainer: "#382C14",
  noteTask: "#87B0E8",
  noteLearning: "#B4A3EB",
  noteReminder: "#E695C0",
  statusError: "#F28B7A",
  statusErrorContainer: "#3D211D",
  pressed: "#8A847840",
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The logo and the celebration look the same in both schemes. */
export const BRAND_COLORS = {
  green: "#1B7256",
  deepGreen: "#0F3B2D",
  onGreen: "#FFFFFF",
  confetti: ["#FFFFFF", "#8FE0BE", "#E8B65A", "#F2A99C"],
} as const;

/** A meaning, as a text colour and the background that it is legible on. */
export const TONES = {
  neutral: { content: "foreground", container: "surfaceInset" },
  hours: { content: "hours", container: "hoursContainer" },
  dayOff: { content: "dayOff", container: "dayOffContainer" },
  warning: { content: "statusWarning", container: "statusWarningContainer" },
  error: { content: "statusError", container: "statusErrorContainer" },
} as const satisfies Record<string, { content: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;
