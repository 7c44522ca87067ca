import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "../hooks/useIsLargeText";
import { SPACE } from "../theme/tokens";

interface ColumnsProps {
  gap?: keyof typeof SPACE;
  children: ReactNode;
}

/** Gives each child an equal width, or stacks them under a large font setting. */
export function Columns({ gap = "sm", children }: ColumnsProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={{ flexDirection: isLargeText ? "column" : "row", gap: SPACE[gap] }}>
      {Children.map(
        children,
        (child) => child && <View style={!isLargeText && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
