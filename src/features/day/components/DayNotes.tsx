import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { LocalDate } from "@/src/domain/types";
import { GroupHeading } from "@/src/shared/atoms/GroupHeading";
import { NoteCard } from "@/src/shared/components/NoteCard";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { SPACE } from "@/src/shared/theme/tokens";

interface DayNotesProps {
  date: LocalDate;
  onNavigate: (path: Href) => void;
}

export function DayNotes({ date, onNavigate }: DayNotesProps): ReactNode {
  const { t } = useTranslation();
  const dayNotes = useLogbook().notes.filter((note) => note.date === date);
  return (
    <View>
      <GroupHeading
        title={t("tabs.notes")}
        addAction={{ label: t("notes.add"), onPress: () => onNavigate(`/note/new?date=${date}`) }}
      />
      <View style={styles.notes}>
        {dayNotes.map((note) => (
          <NoteCard
            key={note.id}
            note={note}
            onPress={() => onNavigate({ pathname: "/note/[id]", params: { id: note.id, date } })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: SPACE.sm } });
