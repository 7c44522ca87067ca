import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { Group } from "./Group";
import { SurfaceCard } from "../atoms/SurfaceCard";
import { createStylesHook } from "../theme/createStylesHook";

interface MenuSectionProps {
  title?: string;
  /** One row for each child. */
  children: ReactNode;
}

export function MenuSection({ title, children }: MenuSectionProps): ReactNode {
  const styles = useStyles();
  const card = (
    <SurfaceCard isPadded={false}>
      <View style={styles.rows}>
        {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
      </View>
    </SurfaceCard>
  );
  return title ? <Group title={title}>{card}</Group> : card;
}

// The gaps between the rows are the dividers.
const useStyles = createStylesHook((palette) => ({
  rows: { gap: 1, backgroundColor: palette.outline },
  row: { backgroundColor: palette.surface },
}));
