import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "../theme/tokens";

/** The `contentContainerStyle` of a screen's scroll view or list: gutters, and the home bar's inset. */
export function useContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: insets.bottom + SPACE.lg };
}
