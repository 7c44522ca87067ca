import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../theme/colors";
import { RADIUS } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

interface ColorDotProps {
  color: ColorName;
}

export function ColorDot({ color }: ColorDotProps): ReactNode {
  const palette = usePalette();
  return <View style={[styles.dot, { backgroundColor: palette[color] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: RADIUS.pill } });
