import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconGlyph } from "./Icon";
import { TONES, type Tone } from "../theme/colors";
import { RADIUS } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

interface IconTileProps {
  icon: IconGlyph;
  tone?: Tone;
}

export function IconTile({ icon, tone = "neutral" }: IconTileProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette[TONES[tone].container] }]}>
      <Icon name={icon} color={TONES[tone].content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.tile,
  },
});
