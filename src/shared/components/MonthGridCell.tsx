import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getDayOfMonth } from "@/src/domain/dates";
import type { LocalDate } from "@/src/domain/types";

import { AppText } from "../atoms/AppText";
import { Touchable } from "../atoms/Touchable";
import { useToday } from "../providers/ClockProvider";
import { useFormatter } from "../providers/LocaleProvider";
import { TONES, type ColorName, type Tone } from "../theme/colors";
import { createStylesHook } from "../theme/createStylesHook";
import { MIN_TOUCH_TARGET, RADIUS, SPACE } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

export interface DayAppearance {
  tone?: Tone;
  /** Short text under the day number. An empty string reserves its line. */
  caption?: string;
  /** What the tone and the caption mean, for screen readers. */
  description?: string;
  isSelected?: boolean;
  isOutlined?: boolean;
}

function getNumberColor({ tone, isSelected, caption }: DayAppearance): ColorName {
  if (isSelected) return "onForeground";
  if (tone) return tone === "hours" ? "foreground" : TONES[tone].content;
  return caption === undefined ? "foreground" : "foregroundMuted";
}

interface MonthGridCellProps extends DayAppearance {
  date: LocalDate;
  onPress: (date: LocalDate) => void;
}

export function MonthGridCell({
  date,
  tone,
  caption,
  description,
  isSelected,
  isOutlined,
  onPress,
}: MonthGridCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { formatDate } = useFormatter();
  const isToday = useToday() === date;
  const labelParts = [
    formatDate(date, "full"),
    isToday && t("common.today"),
    isSelected && t("pickers.selected"),
    description,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        caption !== undefined && styles.captioned,
        tone && { backgroundColor: palette[TONES[tone].container] },
        isOutlined && styles.outlined,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        weight={tone || isToday || isSelected ? "semibold" : "regular"}
        color={getNumberColor({ tone, isSelected, caption })}
        isScaleCapped
        isTabular
      >
        {getDayOfMonth(date)}
      </AppText>
      {tone && Boolean(caption) && (
        <AppText
          variant="overline"
          weight="bold"
          color={TONES[tone].content}
          align="center"
          isScaleCapped
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  cell: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderColor: "transparent",
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  captioned: {
    minHeight: 56,
    justifyContent: "flex-start",
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  caption: { letterSpacing: -0.2 },
  outlined: { borderStyle: "dashed", borderColor: palette.foregroundMuted },
  today: { borderColor: palette.foreground },
  selected: { backgroundColor: palette.foreground },
}));
