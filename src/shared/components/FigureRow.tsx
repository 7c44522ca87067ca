import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../atoms/AppText";
import type { ColorName } from "../theme/colors";
import { SPACE } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

interface FigureRowProps {
  figures: readonly { value: string; caption: string }[];
  captionColor?: ColorName;
  dividerColor?: ColorName;
}

/** Two or three figures side by side, each above its caption. */
export function FigureRow({
  figures,
  captionColor = "foregroundMuted",
  dividerColor = "outline",
}: FigureRowProps): ReactNode {
  const dividerStyle = { borderLeftWidth: 1, borderLeftColor: usePalette()[dividerColor] };
  return (
    <View style={styles.row}>
      {figures.map(({ value, caption }, index) => (
        <View
          key={caption}
          accessible
          role="group"
          aria-label={`${value} ${caption}`}
          style={[styles.figure, index > 0 && dividerStyle]}
        >
          <AppText variant="title" align="center" isScaleCapped isTabular>
            {value}
          </AppText>
          <AppText variant="caption" color={captionColor} align="center" isScaleCapped>
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  figure: { flex: 1, paddingHorizontal: SPACE.xxs },
});
