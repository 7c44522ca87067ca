import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../atoms/AppText";
import { SPACE } from "../theme/tokens";

interface TabTitleBarProps {
  title: string;
  /** Icon buttons at the right edge. */
  children?: ReactNode;
}

export function TabTitleBar({ title, children }: TabTitleBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  title: { flex: 1 },
});
