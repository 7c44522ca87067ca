import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Overlay } from "./Overlay";
import { IconButton } from "../atoms/IconButton";
import { TitleBlock } from "../atoms/TitleBlock";
import { useBackButton } from "../hooks/useBackButton";
import type { SheetController } from "../hooks/useSheetController";
import { createStylesHook } from "../theme/createStylesHook";
import { CONTROL_HEIGHT, DURATION_MS, RADIUS, SPACE } from "../theme/tokens";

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
  /** Buttons that stay visible while the content scrolls. */
  actions?: ReactNode;
  children: ReactNode;
}

/** Opens when it is mounted, as tall as its content, and scrolls if that does not fit. */
export function ModalSheet({
  controller,
  title,
  subtitle,
  actions,
  children,
}: ModalSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  const [footerHeight, setFooterHeight] = useState(CONTROL_HEIGHT + SPACE.xl + insets.bottom);

  useBackButton(controller.dismiss);
  useEffect(() => {
    if (controller.isClosing) sheetRef.current?.forceClose();
  }, [controller.isClosing]);

  function renderFooter(footerProps: BottomSheetFooterProps): ReactNode {
    return (
      <BottomSheetFooter {...footerProps}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + SPACE.md }]}
        >
          {actions}
        </View>
      </BottomSheetFooter>
    );
  }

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
        footerComponent={actions ? renderFooter : undefined}
        onClose={controller.dismiss}
        style={styles.sheet}
      >
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={controller.dismiss}
            style={[
              styles.content,
              { paddingBottom: actions ? footerHeight : insets.bottom + SPACE.lg },
            ]}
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
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, backgroundColor: palette.surface },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
}));
