import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "../hooks/useIsLargeText";
import { SPACE } from "../theme/tokens";

interface ColumnsProps {
  gap?: keyof typeof SPACE;
  /** False for children that are narrow at any font size. */
  canStack?: boolean;
  children: ReactNode;
}

/** Gives each child an equal width, or stacks them under a large font setting. */
export function Columns({ gap = "sm", canStack = true, children }: ColumnsProps): ReactNode {
  const isStacked = useIsLargeText() && canStack;
  return (
    <View style={{ flexDirection: isStacked ? "column" : "row", gap: SPACE[gap] }}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
