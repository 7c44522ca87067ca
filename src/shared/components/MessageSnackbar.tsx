import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACE } from "../theme/tokens";

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 7000;
// Clears the tab bar and the Quick Log button above it, so that Undo never covers a control.
const BOTTOM_OFFSETS = { regularText: 128, largeText: 168 };

export type MessageEdge = "top" | "bottom";

export interface SnackbarMessage {
  id: number;
  text: string;
  onUndo?: () => void;
}

interface MessageSnackbarProps {
  message: SnackbarMessage;
  edge: MessageEdge;
  onDismiss: () => void;
}

export function MessageSnackbar({
  message: { text, onUndo },
  edge,
  onDismiss,
}: MessageSnackbarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottom = keyboardHeight + BOTTOM_OFFSETS[useIsLargeText() ? "largeText" : "regularText"];
  useAnnouncement(text);
  return (
    <Snackbar
      visible
      accessibilityLiveRegion="none"
      duration={onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS}
      action={
        onUndo && {
          label: t("common.undo"),
          onPress: onUndo,
          labelStyle: styles.undoLabel,
          contentStyle: styles.undoButton,
        }
      }
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onDismiss={onDismiss}
      wrapperStyle={edge === "top" ? { top: insets.top } : { bottom }}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: SPACE.lg, borderRadius: RADIUS.control },
  undoButton: { minHeight: MIN_TOUCH_TARGET },
  undoLabel: { textDecorationLine: "underline" },
});
