import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/shared/atoms/AppText";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { Touchable } from "@/src/shared/atoms/Touchable";
import { SPACE } from "@/src/shared/theme/tokens";

interface StatTileProps {
  title: string;
  value: string;
  caption: string;
  onPress?: () => void;
}

export function StatTile({ title, value, caption, onPress }: StatTileProps): ReactNode {
  const contentProps = {
    "aria-label": `${title}, ${value}, ${caption}`,
    style: styles.content,
    children: (
      <>
        <AppText variant="caption" color="foregroundMuted">
          {title}
        </AppText>
        <AppText variant="statValue" isTabular>
          {value}
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          {caption}
        </AppText>
      </>
    ),
  };
  return (
    <SurfaceCard isPadded={false} style={styles.card}>
      {onPress ? (
        <Touchable onPress={onPress} {...contentProps} />
      ) : (
        <View accessible role="group" {...contentProps} />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
