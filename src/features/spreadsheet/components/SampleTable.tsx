import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/src/shared/atoms/AppText";
import { createStylesHook } from "@/src/shared/theme/createStylesHook";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";

interface SampleTableProps {
  /** What a screen reader says instead of the cells. */
  label: string;
  header: string[];
  rows: string[][];
}

/** A few rows drawn as a spreadsheet. The first column is the date, and is the widest. */
export function SampleTable({ label, header, rows }: SampleTableProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.table}>
      {[header, ...rows].map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}
        >
          {cells.map((cell, columnIndex) => (
            <View
              key={columnIndex}
              style={[styles.cell, columnIndex === 0 ? styles.dateCell : styles.timeCell]}
            >
              <AppText
                variant="overline"
                weight={rowIndex === 0 ? "semibold" : "medium"}
                color={rowIndex === 0 ? "hours" : "foreground"}
                align="center"

                isScaleCapped
              >
                {cell}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  table: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.tile,
  },
  row: { flexDirection: "row" },
  headerRow: { backgroundColor: palette.hoursContainer },
  bodyRow: { borderTopWidth: 1, borderTopColor: palette.outline },
  cell: { justifyContent: "center", paddingHorizontal: SPACE.xxs, paddingVertical: SPACE.sm },
  dateCell: { flex: 4 },
  timeCell: { flex: 3, borderLeftWidth: 1, borderLeftColor: palette.outline },
}));
