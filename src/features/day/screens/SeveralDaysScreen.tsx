import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { addDays, DAYS_PER_WEEK } from "@/src/domain/dates";
import { previewEntry } from "@/src/domain/entry";
import { formatDuration } from "@/src/domain/formatFigures";
import { isRangeTooLong, listSeveralDayDrafts } from "@/src/domain/severalDays";
import { calculateTotals } from "@/src/domain/totals";
import type { DateRange, EntryDraft, EntryType, LocalDate } from "@/src/domain/types";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { Footnote } from "@/src/shared/atoms/Footnote";
import { GroupHeading } from "@/src/shared/atoms/GroupHeading";
import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { ChoiceRow } from "@/src/shared/components/ChoiceRow";
import { DateRangeFields } from "@/src/shared/components/DateRangeFields";
import { EmptyView } from "@/src/shared/components/EmptyView";
import { ListRowFrame } from "@/src/shared/components/ListRowFrame";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { Screen } from "@/src/shared/components/Screen";
import { TopBar } from "@/src/shared/components/TopBar";
import { TotalActionBar } from "@/src/shared/components/TotalActionBar";
import { UnsavedChangesGuard } from "@/src/shared/components/UnsavedChangesGuard";
import { useContentStyle } from "@/src/shared/hooks/useContentStyle";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";
import { LIST_WINDOW, SPACE } from "@/src/shared/theme/tokens";
import { toggleItem } from "@/src/shared/toggleItem";

import { EntryTypePicker } from "../components/EntryTypePicker";

const WORKDAYS_IN_FIVE_WEEKS = 25;

export function SeveralDaysScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const contentStyle = useContentStyle();
  const { saveEntries } = useLogbookActions();
  const { formatDate, formatShiftSpan } = useFormatter();
  const { showSuccess, trySave } = useFeedback();
  const logbook = useLogbook();
  const [type, setType] = useState<EntryType>("work");
  const [chosenRange, setRange] = useState<DateRange | null>(null);
  const [uncheckedDates, setUncheckedDates] = useState<LocalDate[]>([]);
  // Keeps the list in place while the screen closes; the saved dates are no longer offered.
  const [savedOffer, setSavedOffer] = useState<EntryDraft[] | null>(null);

  const range = chosenRange ?? { from: addDays(today, -DAYS_PER_WEEK), to: addDays(today, -1) };
  const drafts = savedOffer ?? listSeveralDayDrafts(logbook, { range, type, today });
  const checkedDrafts = drafts.filter(({ date }) => !uncheckedDates.includes(date));
  const count = checkedDrafts.length;
  const previewEntries = checkedDrafts.map((draft) => previewEntry(draft, logbook));
  const total = formatDuration(calculateTotals(previewEntries, logbook.settings).creditedMinutes);

  function handleSave(): void {
    trySave(() => {
      showSuccess(t("day.several.saved", { count, total }), saveEntries(checkedDrafts));
      setSavedOffer(drafts);
    });
  }

  return (
    <Screen>
      <TopBar exit="close" title={t("day.several.title")} subtitle={t("day.several.subtitle")} />
      <FlatList
        {...LIST_WINDOW}
        initialNumToRender={WORKDAYS_IN_FIVE_WEEKS}
        data={drafts}
        keyExtractor={({ date }) => date}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <EntryTypePicker type={type} onChange={setType} />
            <DateRangeFields range={range} onChange={setRange} />
            {drafts.length > 0 && (
              <GroupHeading
                title={t("day.several.workdays")}
                value={t("day.several.selectedCount", {
                  selectedCount: count,
                  dateCount: drafts.length,
                })}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          isRangeTooLong(range) ? (
            <AlertBanner
              tone="error"
              title={t("day.several.tooLongTitle")}
              message={t("day.several.tooLongMessage")}
            />
          ) : (
            <EmptyView
              subject="calendar"
              icon="checkmark"
              title={t("day.several.emptyTitle")}
              message={t("day.several.emptyMessage")}
            />
          )
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <Footnote text={t("day.several.skippedNote")} />
            <MenuSection>
              <MenuRow
                icon="hourglass-outline"
                title={t("day.several.priorHours")}
                subtitle={t("day.several.priorHoursHint")}
                onPress={() => router.navigate("/profile")}
              />
            </MenuSection>
          </View>
        }
        renderItem={({ item: { date, shift }, index }) => (
          <ListRowFrame index={index} rowCount={drafts.length}>
            <ChoiceRow
              role="checkbox"
              title={formatDate(date, "shortWithWeekday")}
              subtitle={type === "work" ? formatShiftSpan(shift) : t(`entryType.${type}`)}
              isChecked={!uncheckedDates.includes(date)}
              onChange={() => setUncheckedDates((dates) => toggleItem(dates, date))}
            />
          </ListRowFrame>
        )}
      />
      <TotalActionBar caption={t("common.dayCount", { count })} total={total}>
        <ActionButton
          label={t("common.save")}
          isDisabled={count === 0 || savedOffer !== null}
          onPress={handleSave}
        />
      </TotalActionBar>
      <UnsavedChangesGuard
        hasChanges={count > 0 && (chosenRange !== null || uncheckedDates.length > 0)}
        isFinished={savedOffer !== null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.lg, paddingBottom: SPACE.sm },
  footer: { gap: SPACE.lg, paddingTop: SPACE.md },
});
