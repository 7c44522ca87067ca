import type { ReactNode } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "../theme/createStylesHook";
import { SPACE } from "../theme/tokens";

interface BottomActionBarProps {
  /** Stacked vertically. Use `ButtonRow` for buttons side by side. */
  children: ReactNode;
}

/** A screen's main action, which rises with the keyboard. */
export function BottomActionBar({ children }: BottomActionBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.bar, { paddingBottom: insets.bottom + SPACE.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
    backgroundColor: palette.surface,
  },
}));
