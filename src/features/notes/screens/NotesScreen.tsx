import { router } from "expo-router";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { filterNotes } from "@/src/domain/noteSearch";
import { NOTE_CATEGORIES, type NoteCategory } from "@/src/domain/types";
import { FilterChip } from "@/src/shared/atoms/FilterChip";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { EmptyView } from "@/src/shared/components/EmptyView";
import { PinnedContent } from "@/src/shared/components/PinnedContent";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { TabTitleBar } from "@/src/shared/components/TabTitleBar";
import { TextField } from "@/src/shared/components/TextField";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { NOTE_COLORS } from "@/src/shared/theme/noteColors";
import { SPACE } from "@/src/shared/theme/tokens";
import { toggleItem } from "@/src/shared/toggleItem";

import { NoteList } from "../components/NoteList";

export function NotesScreen(): ReactNode {
  const { t } = useTranslation();
  const { notes } = useLogbook();
  const [query, setQuery] = useState("");
  const [categories, setCategories] = useState<NoteCategory[]>([]);
  const deferredQuery = useDeferredValue(query);
  const shownNotes = filterNotes(notes, { categories, query: deferredQuery });
  const addAction = { label: t("notes.add"), onPress: () => router.navigate("/note/new") };

  function handleShowAll(): void {
    setQuery("");
    setCategories([]);
  }

  return (
    <Screen>
      <TabTitleBar title={t("tabs.notes")} />
      {notes.length === 0 ? (
        <ScrollContent>
          <EmptyView
            subject="note"
            icon="pencil"
            title={t("notes.emptyTitle")}
            message={t("notes.emptyMessage")}
            action={addAction}
          />
        </ScrollContent>
      ) : (
        <>
          <PinnedContent>
            <TextField
              isLabelHidden
              icon="search-outline"
              label={t("notes.search")}
              placeholder={t("notes.search")}
              returnKeyType="search"
              autoCorrect={false}
              value={query}
              onChangeText={setQuery}
              trailing={
                query !== "" && (
                  <IconButton
                    kind="muted"
                    icon="close-circle"
                    label={t("notes.clearSearch")}
                    onPress={() => setQuery("")}
                  />
                )
              }
            />
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              style={styles.chipScroller}
              contentContainerStyle={styles.chips}
            >
              {NOTE_CATEGORIES.map((category) => (
                <FilterChip
                  key={category}
                  label={t(`noteCategory.${category}`)}
                  dotColor={NOTE_COLORS[category]}
                  isSelected={categories.includes(category)}
                  onPress={() => setCategories(toggleItem(categories, category))}
                  style={styles.chip}
                />
              ))}
            </ScrollView>
          </PinnedContent>
          <NoteList notes={shownNotes} onShowAll={handleShowAll} />
          {shownNotes.length > 0 && (
            <View style={styles.addButton}>
              <IconButton kind="primary" icon="add" {...addAction} />
            </View>
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  chip: { paddingHorizontal: SPACE.md },
  addButton: { position: "absolute", right: SPACE.lg, bottom: SPACE.lg },
});
