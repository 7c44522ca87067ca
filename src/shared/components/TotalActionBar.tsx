import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BottomActionBar } from "./BottomActionBar";
import { AppText } from "../atoms/AppText";
import { SPACE } from "../theme/tokens";

interface TotalActionBarProps {
  caption: string;
  total: string;
  /** The main button. */
  children: ReactNode;
}

/** A `BottomActionBar` that shows what saving will add up to. */
export function TotalActionBar({ caption, total, children }: TotalActionBarProps): ReactNode {
  return (
    <BottomActionBar>
      <View style={styles.row}>
        <View
          accessible
          role="status"
          aria-live="polite"
          aria-label={`${caption}: ${total}`}
          style={styles.total}
        >
          <AppText variant="caption" color="foregroundMuted" isScaleCapped>
            {caption}
          </AppText>
          <AppText variant="statValue" isTabular>
            {total}
          </AppText>
        </View>
        <View style={styles.action}>{children}</View>
      </View>
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  total: { flex: 5 },
  action: { flex: 6 },
});
