import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "../theme/createStylesHook";
import { RADIUS } from "../theme/tokens";

interface ListRowFrameProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Draws one row's part of a card, for a virtualized list, whose rows have no common parent. */
export function ListRowFrame({ index, rowCount, children }: ListRowFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
