import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import type { ColorName } from "../theme/colors";
import { CAPPED_FONT_SCALE, FONTS, MAX_FONT_SCALE, TYPE_SCALE } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  /** Overrides the variant's weight. */
  weight?: keyof typeof FONTS;
  color?: ColorName;
  align?: "center" | "right";
  /** For text in a grid or a chart, which has no room to follow the largest font settings. */
  isScaleCapped?: boolean;
  /** Gives every digit the same width, so that figures line up. */
  isTabular?: boolean;
}

export function AppText({
  variant = "body",
  weight,
  color = "foreground",
  align,
  isScaleCapped = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const hasScaleCap = isScaleCapped || TYPE_SCALE[variant] >= TYPE_SCALE.statValue;
  return (
    <Text
      maxFontSizeMultiplier={hasScaleCap ? CAPPED_FONT_SCALE : MAX_FONT_SCALE}

      style={[
        variantStyles[variant],
        { color: palette[color], textAlign: align },
        weight && { fontFamily: FONTS[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] } });

const variantStyles = StyleSheet.create({
  overline: { fontFamily: FONTS.semibold, fontSize: TYPE_SCALE.overline, lineHeight: 15 },
  caption: { fontFamily: FONTS.regular, fontSize: TYPE_SCALE.caption, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: TYPE_SCALE.label, lineHeight: 19 },
  body: { fontFamily: FONTS.regular, fontSize: TYPE_SCALE.body, lineHeight: 22 },
  title: {
    fontFamily: FONTS.bold,
    fontSize: TYPE_SCALE.title,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  statValue: {
    fontFamily: FONTS.bold,
    fontSize: TYPE_SCALE.statValue,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  headline: {
    fontFamily: FONTS.bold,
    fontSize: TYPE_SCALE.headline,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  display: {
    fontFamily: FONTS.bold,
    fontSize: TYPE_SCALE.display,
    lineHeight: 44,
    letterSpacing: -1,
  },
});
