import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../theme/tokens";

interface SplitRowProps {
  children: ReactNode;
}

/** Puts one child at each edge, and the second under the first when they do not fit. */
export function SplitRow({ children }: SplitRowProps): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
});
