import { useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Modal } from "react-native-paper";

import { Overlay } from "./Overlay";
import { AppText } from "../atoms/AppText";
import { createStylesHook } from "../theme/createStylesHook";
import { RADIUS, SPACE } from "../theme/tokens";

interface AppDialogProps {
  title: string;
  /** Keeps a dialog with text fields clear of the keyboard. */
  isAtTop?: boolean;
  /** Gives up the side margins on the smallest phones. */
  isWide?: boolean;
  /** The buttons, which stay visible while the content scrolls. */
  actions: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** Visible while it is mounted. The backdrop and the Android back button call `onDismiss`. */
export function AppDialog({
  title,
  isAtTop = false,
  isWide = false,
  actions,
  onDismiss,
  children,
}: AppDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // False on the first render only, because Paper fades in when `visible` changes.
  const isVisible = useDeferredValue(true, false);
  return (
    <Overlay>
      <Modal
        visible={isVisible}
        overlayAccessibilityLabel={t("common.dismiss")}
        onDismiss={onDismiss}
        style={[styles.frame, isAtTop && styles.frameAtTop, isWide && styles.wideFrame]}
        contentContainerStyle={styles.surface}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </Modal>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { alignItems: "center", padding: SPACE.lg },
  wideFrame: { padding: SPACE.xs },
  frameAtTop: { justifyContent: "flex-start" },
  surface: {
    width: "100%",
    maxWidth: 348,
    maxHeight: "100%",
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  dialog: { flexShrink: 1 },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xl },
  actions: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.xs },
}));
