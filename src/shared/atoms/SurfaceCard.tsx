import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { createStylesHook } from "../theme/createStylesHook";
import { RADIUS, SPACE } from "../theme/tokens";

interface SurfaceCardProps extends ViewProps {
  /** False for a card of rows, which bring their own padding. */
  isPadded?: boolean;
}

export function SurfaceCard({ isPadded = true, style, ...viewProps }: SurfaceCardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createStylesHook((palette) => ({
  card: {
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));
