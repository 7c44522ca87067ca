import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { formatProgress } from "@/src/domain/formatFigures";
import type { Progress } from "@/src/domain/totals";
import { AppText } from "@/src/shared/atoms/AppText";
import { useAnimatedNumber } from "@/src/shared/hooks/useAnimatedNumber";
import { useScreenFit } from "@/src/shared/hooks/useScreenFit";
import { CAPPED_FONT_SCALE } from "@/src/shared/theme/tokens";
import { usePalette } from "@/src/shared/theme/usePalette";

const SIZE = 168;
const SHORT_SCREEN_SIZE = 128;
const STROKE_WIDTH = 14;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const MAX_DISPLAY_LENGTH = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  progress: Progress;
}

export function ProgressRing({ progress }: ProgressRingProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isShort } = useScreenFit();
  const { fontScale } = useWindowDimensions();
  const size = (isShort ? SHORT_SCREEN_SIZE : SIZE) * Math.min(fontScale, CAPPED_FONT_SCALE);
  const { logged, required, percent } = formatProgress(progress);
  const fraction = useAnimatedNumber(
    Math.min(1, progress.loggedMinutes / progress.requiredMinutes),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
    // The round cap of an empty arc would still draw a dot.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t("home.ringSummary", { logged, required, percent })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...CIRCLE} stroke={palette.surfaceInset} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={palette.hours}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText
        variant={isShort || logged.length > MAX_DISPLAY_LENGTH ? "headline" : "display"}
        isTabular
      >
        {logged}
      </AppText>
      <AppText color="foregroundMuted" isScaleCapped>
        / {t("common.hours", { hours: required })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
