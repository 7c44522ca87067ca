import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { REPORT_STYLES, type ReportStyle } from "@/src/domain/types";
import { AppText } from "@/src/shared/atoms/AppText";
import { Touchable } from "@/src/shared/atoms/Touchable";
import { playSelectionHaptic } from "@/src/shared/haptics";
import { useIsLargeText } from "@/src/shared/hooks/useIsLargeText";
import { createStylesHook } from "@/src/shared/theme/createStylesHook";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";

import { StyleThumbnail } from "./StyleThumbnail";

const NARROW_WINDOW_WIDTH = 360;

interface StylePickerProps {
  value: ReportStyle;
  onChange: (reportStyle: ReportStyle) => void;
}

export function StylePicker({ value, onChange }: StylePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const thumbnailScale = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 0.75 : 1;

  function handleSelect(reportStyle: ReportStyle): void {
    if (reportStyle === value) return;
    playSelectionHaptic();
    onChange(reportStyle);
  }

  return (
    <View role="radiogroup" aria-label={t("report.group.style")} style={styles.grid}>
      {REPORT_STYLES.map((reportStyle) => {
        const isSelected = reportStyle === value;
        const name = t(`report.style.${reportStyle}.name`);
        const description = t(`report.style.${reportStyle}.description`);
        return (
          <Touchable
            key={reportStyle}
            role="radio"
            aria-label={`${name}, ${description}`}
            aria-checked={isSelected}
            onPress={() => handleSelect(reportStyle)}
            style={[styles.card, isLargeText && styles.fullWidth, isSelected && styles.selected]}
          >
            <StyleThumbnail
              reportStyle={reportStyle}
              isHighlighted={isSelected}
              scale={thumbnailScale}
            />
            <View style={styles.texts}>
              <AppText weight="semibold">{name}</AppText>
              <AppText variant="caption" color="foregroundMuted">
                {description}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// Border plus padding is constant, so that selecting a card moves nothing.
const useStyles = createStylesHook((palette) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  card: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexBasis: "40%",
    gap: SPACE.sm,
    padding: 9,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  fullWidth: { flexBasis: "100%" },
  selected: { padding: 8, borderWidth: 2, borderColor: palette.foreground },
  texts: { flex: 1 },
}));
