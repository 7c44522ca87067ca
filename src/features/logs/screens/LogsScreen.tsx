import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";

import { formatDuration } from "@/src/domain/formatFigures";
import { groupEntriesByMonth } from "@/src/domain/monthSummary";
import { calculateTotals } from "@/src/domain/totals";
import { ENTRY_TYPES, type DayEntry, type EntryType } from "@/src/domain/types";
import { ButtonRow } from "@/src/shared/atoms/ButtonRow";
import { FilterChip } from "@/src/shared/atoms/FilterChip";
import { ListGap } from "@/src/shared/atoms/ListGap";
import { DayRow } from "@/src/shared/components/DayRow";
import { EmptyView } from "@/src/shared/components/EmptyView";
import { ListHeading } from "@/src/shared/components/ListHeading";
import { ListRowFrame } from "@/src/shared/components/ListRowFrame";
import { PinnedContent } from "@/src/shared/components/PinnedContent";
import { ReviewBanner } from "@/src/shared/components/ReviewBanner";
import { Screen } from "@/src/shared/components/Screen";
import { TopBar } from "@/src/shared/components/TopBar";
import { useContentStyle } from "@/src/shared/hooks/useContentStyle";
import { useOpenTodayEditor } from "@/src/shared/hooks/useOpenTodayEditor";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { LIST_WINDOW, SPACE } from "@/src/shared/theme/tokens";
import { toggleItem } from "@/src/shared/toggleItem";

export function LogsScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries, settings } = useLogbook();
  const { formatMonth } = useFormatter();
  const openTodayEditor = useOpenTodayEditor();
  const contentStyle = useContentStyle();
  const [selectedTypes, setSelectedTypes] = useState<EntryType[]>([]);

  const hasEntries = entries.length > 0;
  const shownEntries =
    selectedTypes.length === 0
      ? entries
      : entries.filter(({ type }) => selectedTypes.includes(type));
  const sections = groupEntriesByMonth(shownEntries).map((group) => ({
    key: group.month,
    data: group.entries,
  }));
  const formatTotal = (someEntries: readonly DayEntry[]): string =>
    formatDuration(calculateTotals(someEntries, settings).creditedMinutes);

  return (
    <Screen>
      <TopBar
        title={t("logs.title")}
        subtitle={
          hasEntries
            ? `${t("common.dayCount", { count: shownEntries.length })} · ${formatTotal(shownEntries)}`
            : undefined
        }
      />
      {hasEntries && (
        <PinnedContent>
          <ButtonRow>
            {ENTRY_TYPES.map((type) => (
              <FilterChip
                key={type}
                label={t(`entryType.${type}`)}
                isSelected={selectedTypes.includes(type)}
                onPress={() => setSelectedTypes(toggleItem(selectedTypes, type))}
              />
            ))}
          </ButtonRow>
        </PinnedContent>
      )}
      <SectionList
        {...LIST_WINDOW}
        sections={sections}
        keyExtractor={({ date }) => date}
        stickySectionHeadersEnabled
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<ReviewBanner entries={shownEntries} style={styles.banner} />}
        renderSectionHeader={({ section }) => (
          <ListHeading title={formatMonth(section.key)} value={formatTotal(section.data)} />
        )}
        renderSectionFooter={() => <ListGap />}
        renderItem={({ item, index, section }) => (
          <ListRowFrame index={index} rowCount={section.data.length}>
            <DayRow date={item.date} entry={item} />
          </ListRowFrame>
        )}
        ListEmptyComponent={
          hasEntries ? (
            <EmptyView
              subject="calendar"
              icon="funnel"
              title={t("logs.noMatchTitle")}
              message={t("logs.noMatchMessage")}
              action={{ label: t("logs.showAll"), onPress: () => setSelectedTypes([]) }}
            />
          ) : (
            <EmptyView
              subject="calendar"
              icon="add"
              title={t("logs.emptyTitle")}
              message={t("logs.emptyMessage")}
              action={{ label: t("home.logToday"), onPress: openTodayEditor }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACE.md } });
