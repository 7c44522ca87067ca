import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { EntryTotals } from "@/src/domain/totals";
import { ENTRY_TYPES } from "@/src/domain/types";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { FigureRow } from "@/src/shared/components/FigureRow";
import { Group } from "@/src/shared/components/Group";
import { createStylesHook } from "@/src/shared/theme/createStylesHook";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";

interface DayTypesCardProps {
  totals: EntryTotals;
}

export function DayTypesCard({ totals }: DayTypesCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = {
    work: totals.completedDayCount,
    holiday: totals.holidayCount,
    absent: totals.absentCount,
  };
  const presentTypes = ENTRY_TYPES.filter((type) => counts[type] > 0);
  return (
    <Group title={t("stats.days")}>
      <SurfaceCard>
        <View style={styles.bar}>
          {presentTypes.map((type) => (
            <View key={type} style={[styles.segment, styles[type], { flexGrow: counts[type] }]} />
          ))}
          {presentTypes.length === 0 && <View style={styles.segment} />}
        </View>
        <FigureRow
          figures={ENTRY_TYPES.map((type) => ({
            value: String(counts[type]),
            caption: t(`entryType.${type}`),
          }))}
        />
      </SurfaceCard>
    </Group>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { flexDirection: "row", gap: SPACE.xs },
  segment: {
    flexGrow: 1,
    minWidth: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceInset,
  },
  work: { backgroundColor: palette.hours },
  holiday: { backgroundColor: palette.dayOff, opacity: 0.5 },
  absent: { backgroundColor: palette.dayOff },
}));
