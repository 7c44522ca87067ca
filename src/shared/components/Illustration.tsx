import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { Icon, type IconGlyph } from "../atoms/Icon";
import { useScreenFit } from "../hooks/useScreenFit";
import { TONES, type Tone } from "../theme/colors";
import { RADIUS, SPACE } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

const SIZE = { width: 176, height: 160 };
const SHORT_SCREEN_SIZE = { width: 121, height: 110 };

/** What is drawn on the sheet of paper: strokes in the tone's colour, and faint strokes. */
const SUBJECT_PATHS = {
  calendar: {
    accent: "M62 50h30M62 72h4M78 72h4M94 72h4",
    faint: "M110 72h4M62 88h4M78 88h4M94 88h4M110 88h4M62 104h4M78 104h4M94 104h4",
  },
  chart: { accent: "M62 98l15-17 13 8 24-34", faint: "M62 48h22M62 112h40" },
  note: { accent: "M62 52h18", faint: "M62 72h52M62 88h44M62 104h26" },
  table: {
    accent: "M62 50h52",
    faint: "M62 70h10M84 70h30M62 88h10M84 88h30M62 106h10M84 106h18",
  },
} as const;

export type IllustrationSubject = keyof typeof SUBJECT_PATHS;

interface IllustrationProps {
  subject: IllustrationSubject;
  icon: IconGlyph;
  tone: Tone;
}

export function Illustration({ subject, icon, tone }: IllustrationProps): ReactNode {
  const palette = usePalette();
  const { isShort } = useScreenFit();
  const accentColor = palette[TONES[tone].content];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg {...(isShort ? SHORT_SCREEN_SIZE : SIZE)} viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
        <Circle cx={88} cy={80} r={76} fill={palette[TONES[tone].container]} />
        <G fill={palette.surface} stroke={palette.outlineControl} strokeWidth={1.5}>
          <Rect x={46} y={30} width={84} height={100} rx={14} transform="rotate(-10 88 110)" />
          <Rect x={46} y={30} width={84} height={100} rx={14} />
        </G>
        <G fill="none" strokeWidth={7} strokeLinecap="round" strokeLinejoin="round">
          <Path d={SUBJECT_PATHS[subject].faint} stroke={palette.outlineControl} opacity={0.6} />
          <Path d={SUBJECT_PATHS[subject].accent} stroke={accentColor} />
        </G>
      </Svg>
      <View style={[styles.badge, { backgroundColor: accentColor }]}>
        <Icon name={icon} size={isShort ? "sm" : "lg"} color="onForeground" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: SPACE.md },
  badge: {
    position: "absolute",
    right: "13%",
    bottom: "8%",
    padding: 10,
    borderRadius: RADIUS.pill,
  },
});
