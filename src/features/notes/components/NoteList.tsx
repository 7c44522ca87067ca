import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList } from "react-native";

import { groupNotesByPeriod } from "@/src/domain/notePeriods";
import type { Note } from "@/src/domain/types";
import { ListGap } from "@/src/shared/atoms/ListGap";
import { EmptyView } from "@/src/shared/components/EmptyView";
import { ListHeading } from "@/src/shared/components/ListHeading";
import { NoteCard } from "@/src/shared/components/NoteCard";
import { useContentStyle } from "@/src/shared/hooks/useContentStyle";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { LIST_WINDOW } from "@/src/shared/theme/tokens";

const ADD_BUTTON_CLEARANCE = 80;
const CARDS_PER_SCREEN = 8;

interface NoteListProps {
  notes: readonly Note[];
  onShowAll: () => void;
}

export function NoteList({ notes, onShowAll }: NoteListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatter();
  const today = useToday();
  const contentStyle = useContentStyle();
  const sections = groupNotesByPeriod(notes, today).map((group) => ({
    key: group.period === "month" ? formatMonth(group.month) : t(`notes.period.${group.period}`),
    data: group.notes,
  }));

  return (
    <SectionList
      {...LIST_WINDOW}
      initialNumToRender={CARDS_PER_SCREEN}
      sections={sections}
      keyExtractor={({ id }) => id}
      stickySectionHeadersEnabled
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { paddingBottom: ADD_BUTTON_CLEARANCE }]}
      ItemSeparatorComponent={ListGap}
      renderSectionHeader={({ section }) => <ListHeading title={section.key} />}
      renderSectionFooter={() => <ListGap />}
      renderItem={({ item: note }) => (
        <NoteCard
          note={note}
          dateText={
            note.date === today ? t("common.today") : formatDate(note.date, "shortWithWeekday")
          }
          onPress={() => router.navigate({ pathname: "/note/[id]", params: { id: note.id } })}
        />
      )}
      ListEmptyComponent={
        <EmptyView
          subject="note"
          icon="search"
          title={t("notes.noMatchTitle")}
          message={t("notes.noMatchMessage")}
          action={{ label: t("notes.showAll"), onPress: onShowAll }}
        />
      }
    />
  );
}
