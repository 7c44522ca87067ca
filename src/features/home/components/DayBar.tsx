import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";

import { formatDuration } from "@/src/domain/formatFigures";
import type { LocalDate } from "@/src/domain/types";
import { AppText } from "@/src/shared/atoms/AppText";
import { Touchable } from "@/src/shared/atoms/Touchable";
import { useAnimatedNumber } from "@/src/shared/hooks/useAnimatedNumber";
import { formatEntryCaption, type EntryDescription } from "@/src/shared/hooks/useDescribeEntry";
import { openDay } from "@/src/shared/navigation";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { TONES } from "@/src/shared/theme/colors";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { usePalette } from "@/src/shared/theme/usePalette";

const WIDTH = 26;
const MAX_HEIGHT = 60;
const MIN_HEIGHT = 4;
const CORNER_RADIUS = 7;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface DayBarProps {
  date: LocalDate;
  /** Undefined when the date has no entry. */
  description: EntryDescription | undefined;
  /** Drawn as a lighter bar behind a day that is in progress. */
  plannedMinutes: number;
  /** The minutes of a full-height bar. */
  maxMinutes: number;
}

export function DayBar({ date, description, plannedMinutes, maxMinutes }: DayBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDate } = useFormatter();
  const isToday = useToday() === date;

  const minutes = description?.creditedMinutes ?? 0;
  const color = description ? TONES[description.tone].content : "surfaceInset";
  const height = Math.max(MIN_HEIGHT, (MAX_HEIGHT * minutes) / maxMinutes);
  const plannedHeight = (MAX_HEIGHT * plannedMinutes) / maxMinutes;
  const animatedHeight = useAnimatedNumber(height);
  const barProps = useAnimatedProps(() => ({ height: animatedHeight.get() }));
  const summary = description
    ? `${description.label}, ${formatDuration(minutes)}`
    : t("dayStatus.notLogged");

  return (
    <Touchable
      aria-label={`${formatDate(date, "full")}, ${summary}`}
      onPress={() => openDay(date, description !== undefined)}
      style={styles.column}
    >
      <View style={{ top: MAX_HEIGHT - Math.max(height, plannedHeight) }}>
        <AppText
          variant="overline"
          color={color === "hours" ? "foregroundMuted" : color}
          isScaleCapped
        >
          {description ? formatEntryCaption(description) : " "}
        </AppText>
      </View>
      <View style={styles.upwards}>
        <Svg width={WIDTH} height={MAX_HEIGHT}>
          <Rect
            width={WIDTH}
            height={plannedHeight}
            rx={CORNER_RADIUS}
            fill={palette.hours}
            opacity={0.25}
          />
          <AnimatedRect
            width={WIDTH}
            rx={Math.min(CORNER_RADIUS, height / 2)}
            fill={palette[color]}
            animatedProps={barProps}
          />
        </Svg>
      </View>
      <AppText
        variant="overline"
        weight={isToday ? "bold" : "medium"}
        color={isToday ? "foreground" : "foregroundMuted"}
        numberOfLines={1}
        isScaleCapped
      >
        {isToday ? t("common.today") : formatDate(date, "weekday")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    minWidth: "13%",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  // SVG's y axis points down.
  upwards: { transform: [{ scaleY: -1 }] },
});
