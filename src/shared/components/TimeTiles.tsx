import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findNextTimeField, listTimeFields } from "@/src/domain/shift";
import type { Shift, TimeFieldName } from "@/src/domain/types";

import { AppText } from "../atoms/AppText";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { useFormatter } from "../providers/LocaleProvider";
import { createStylesHook } from "../theme/createStylesHook";
import { RADIUS } from "../theme/tokens";

interface TimeTilesProps {
  shift: Shift;
  /** Outlines the next blank time, and shows when this shift expects it. */
  scheduledShift?: Shift;
  suggestedFields?: readonly TimeFieldName[];
}

/** The times of a day, side by side, as on a punch card. */
export function TimeTiles({
  shift,
  scheduledShift,
  suggestedFields = [],
}: TimeTilesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatTime, formatCompactTime } = useFormatter();
  const isSplit = shift.mode === "split";
  const nextField = scheduledShift && findNextTimeField(shift);

  return (
    <View style={styles.row}>
      {listTimeFields(shift.mode).map((field) => {
        const label = field === "amIn" && !isSplit ? t("shift.timeIn") : t(`shift.tile.${field}`);
        const recordedTime = shift[field];
        const shownTime = field === nextField ? scheduledShift?.[field] : recordedTime;
        const isSuggested = suggestedFields.includes(field);
        const mutedColor = isSuggested ? "statusWarning" : "foregroundMuted";
        const spokenParts = [
          label,
          recordedTime ? formatTime(recordedTime) : t("common.notSet"),
          isSuggested && t("shift.suggested"),
        ];
        return (
          <View
            key={field}
            accessible
            role="group"
            aria-label={spokenParts.filter(Boolean).join(", ")}
            style={[
              styles.tile,
              isLargeText && styles.halfWidth,
              field === nextField && styles.next,
              isSuggested && styles.suggested,
            ]}
          >
            <AppText variant="overline" weight="medium" color={mutedColor} align="center">
              {label}
            </AppText>
            <AppText
              weight={recordedTime ? "bold" : "regular"}
              color={recordedTime && !isSuggested ? "foreground" : mutedColor}
              isTabular
            >
              {shownTime
                ? (isSplit ? formatCompactTime : formatTime)(shownTime)
                : t("common.noValue")}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    paddingVertical: 6,
    backgroundColor: palette.surfaceInset,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: "transparent",
  },
  halfWidth: { flexBasis: "40%" },
  next: {
    borderStyle: "dashed",
    borderColor: palette.foreground,
    backgroundColor: palette.surface,
  },
  suggested: { backgroundColor: palette.statusWarningContainer },
}));
