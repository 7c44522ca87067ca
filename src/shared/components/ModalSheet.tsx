import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "../atoms/IconButton";
import { TitleBlock } from "../atoms/TitleBlock";
import { useBackButton } from "../hooks/useBackButton";
import type { SheetController } from "../hooks/useSheetController";
import { createStylesHook } from "../theme/createStylesHook";
import { DURATION_MS, RADIUS, SPACE } from "../theme/tokens";
import { Overlay } from "./Overlay";

const ANIMATION = { duration: DURATION_MS.sheet };

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityLabel={t("common.dismiss")}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

interface ModalSheetProps {
  controller: SheetController;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** Opens when it is mounted, as tall as its content, and scrolls if that does not fit. */
export function ModalSheet({ controller, title, subtitle, children }: ModalSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  useBackButton(controller.dismiss);
  useEffect(() => {
    if (controller.isClosing) sheetRef.current?.forceClose();
  }, [controller.isClosing]);

  return (
    <Overlay>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        animationConfigs={ANIMATION}
        maxDynamicContentSize={windowHeight - insets.top - SPACE.xl}
        backdropComponent={SheetBackdrop}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        onClose={controller.dismiss}
        style={styles.sheet}
      >
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={controller.dismiss}
            style={[styles.content, { marginBottom: insets.bottom }]}
          >
            <View style={styles.header}>
              <TitleBlock title={title} subtitle={subtitle} />
              <IconButton
                kind="tonal"
                icon="close"
                label={t("common.close")}
                onPress={controller.dismiss}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  backdrop: { backgroundColor: palette.scrim },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outlineControl,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
}));
