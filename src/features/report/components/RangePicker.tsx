import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getMonth } from "@/src/domain/dates";
import { formatDuration } from "@/src/domain/formatFigures";
import { RANGE_KINDS } from "@/src/domain/report/reportRange";
import { calculateTotals } from "@/src/domain/totals";
import type { DayEntry } from "@/src/domain/types";
import { AppText } from "@/src/shared/atoms/AppText";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { DateRangeFields } from "@/src/shared/components/DateRangeFields";
import { FigureRow } from "@/src/shared/components/FigureRow";
import { PeriodStepper } from "@/src/shared/components/PeriodStepper";
import { SegmentedPicker } from "@/src/shared/components/SegmentedPicker";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { createStylesHook } from "@/src/shared/theme/createStylesHook";
import { MIN_TOUCH_TARGET, SPACE } from "@/src/shared/theme/tokens";

import type { RangeSelection } from "../hooks/useReportRange";

interface RangePickerProps {
  selection: RangeSelection;
  /** The entries in the selected range. */
  entries: readonly DayEntry[];
}

export function RangePicker({ selection, entries }: RangePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatMonth, formatWeek } = useFormatter();
  const { settings } = useLogbook();
  const { kind, range, setKind, setCustomRange, stepPeriod } = selection;

  const { completedDayCount: count, creditedMinutes } = calculateTotals(entries, settings);
  const fromText = formatDate(range.from, "short");
  const datesText =
    range.from === range.to ? fromText : `${fromText} – ${formatDate(range.to, "short")}`;

  return (
    <>
      <SegmentedPicker
        label={t("report.group.dates")}
        options={RANGE_KINDS.map((value) => ({ value, label: t(`report.rangeKind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {kind === "custom" && <DateRangeFields range={range} onChange={setCustomRange} />}
      <SurfaceCard isPadded={false}>
        {kind === "all" && (
          <View style={[styles.header, styles.allDates]}>
            <AppText weight="semibold" align="center" isScaleCapped>
              {datesText}
            </AppText>
          </View>
        )}
        {(kind === "month" || kind === "week") && (
          <View style={styles.header}>
            <PeriodStepper
              unit={kind}
              label={kind === "month" ? formatMonth(getMonth(range.from)) : formatWeek(range)}
              onStep={(periodCount) => stepPeriod(kind, periodCount)}
            />
          </View>
        )}
        {entries.length > 0 ? (
          <View style={styles.figures}>
            <FigureRow
              figures={[
                { value: String(count), caption: t("common.days", { count }) },
                { value: formatDuration(creditedMinutes), caption: t("report.credited") },
              ]}
            />
          </View>
        ) : (
          <View style={styles.emptyNotice}>
            <AlertBanner
              icon="calendar-clear"
              title={t("report.emptyRange.title")}
              message={t("report.emptyRange.message")}
            />
          </View>
        )}
      </SurfaceCard>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  allDates: { justifyContent: "center", minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACE.md },
  header: { borderBottomWidth: 1, borderBottomColor: palette.outline },
  emptyNotice: { padding: SPACE.xs },
  figures: { paddingVertical: SPACE.md, paddingHorizontal: SPACE.xs },
}));
