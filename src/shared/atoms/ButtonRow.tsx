import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../theme/tokens";

interface ButtonRowProps {
  children: ReactNode;
}

/** Lays out buttons or chips side by side, wrapping those that do not fit. */
export function ButtonRow({ children }: ButtonRowProps): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
