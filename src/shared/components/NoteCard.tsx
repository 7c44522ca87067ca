import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Note } from "@/src/domain/types";

import { AppText } from "../atoms/AppText";
import { ColorDot } from "../atoms/ColorDot";
import { SplitRow } from "../atoms/SplitRow";
import { SurfaceCard } from "../atoms/SurfaceCard";
import { Touchable } from "../atoms/Touchable";
import { NOTE_COLORS } from "../theme/noteColors";
import { SPACE } from "../theme/tokens";

interface NoteCardProps {
  note: Note;
  dateText?: string;
  onPress: () => void;
}

export function NoteCard({ note, dateText, onPress }: NoteCardProps): ReactNode {
  const { t } = useTranslation();
  const categoryName = t(`noteCategory.${note.category}`);
  return (
    <SurfaceCard isPadded={false}>
      <Touchable
        aria-label={[note.body, categoryName, dateText].filter(Boolean).join(", ")}
        onPress={onPress}
        style={styles.content}
      >
        <SplitRow>
          <View style={styles.category}>
            <ColorDot color={NOTE_COLORS[note.category]} />
            <AppText variant="caption" weight="semibold" color={NOTE_COLORS[note.category]}>
              {categoryName}
            </AppText>
          </View>
          <AppText variant="caption" color="foregroundMuted">
            {dateText}
          </AppText>
        </SplitRow>
        <AppText numberOfLines={5}>{note.body}</AppText>
      </Touchable>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  category: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
});
