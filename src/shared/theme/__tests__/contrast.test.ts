import { BRAND_COLORS, PALETTES, TONES, type ColorName } from "../colors";
import { NOTE_COLORS } from "../noteColors";

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLORS: ColorName[] = [
  "foreground",
  "foregroundMuted",
  "hours",
  "dayOff",
  "statusWarning",
  "statusError",
  ...Object.values(NOTE_COLORS),
];
const BACKGROUNDS: ColorName[] = ["screenBackground", "surface", "surfaceInset"];
const COLOR_PAIRS: { content: ColorName; container: ColorName }[] = [
  ...TEXT_COLORS.flatMap((content) => BACKGROUNDS.map((container) => ({ content, container }))),
  ...Object.values(TONES),
  { content: "onForeground", container: "foreground" },
  { content: "foreground", container: "hoursContainer" },
];

/** Relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(...colors: [string, string]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(PALETTES))(
  "every text colour of the %s palette is legible on its backgrounds",
  (_, palette) => {
    const illegiblePairs = COLOR_PAIRS.filter(
      ({ content, container }) =>
        !(calculateContrast(palette[content], palette[container]) >= MIN_CONTRAST_RATIO),
    );

    expect(illegiblePairs).toEqual([]);
  },
);

it("the celebration's text is legible on the lighter end of its gradient", () => {
  expect(calculateContrast(PALETTES.dark.foreground, BRAND_COLORS.green)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
