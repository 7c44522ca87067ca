import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";

import type { ReportStyle } from "@/src/domain/types";
import { usePalette } from "@/src/shared/theme/usePalette";

const VIEW_BOX = { width: 44, height: 58 };

const STYLE_PATHS: Record<ReportStyle, { headings: string; text: string }> = {
  table: {
    headings: "M8 9h16",
    text: "M8 17h6m4 0h18M8 23.5h6m4 0h18M8 30h6m4 0h18M8 36.5h6m4 0h18M8 43h6m4 0h18M8 49.5h6m4 0h18",
  },
  detailed: {
    headings: "M8 9h16",
    text: "M8 17h10m4 0h14M22 22h9M8 30.5h10m4 0h14M22 35.5h12M8 44h10m4 0h14M22 49h6",
  },
  form48: {
    headings: "M10 9h6m12 0h6",
    text: "M8 17h10m8 0h10M8 23.5h10m8 0h10M8 30h10m8 0h10M8 36.5h10m8 0h10M8 43h10m8 0h10M8 49.5h10m8 0h10",
  },
  journal: {
    headings: "M8 9h12M8 33h12",
    text: "M8 15h28M8 20h28M8 25h18M8 39h28M8 44h28M8 49h22",
  },
};

interface StyleThumbnailProps {
  reportStyle: ReportStyle;
  isHighlighted: boolean;
  scale?: number;
}

export function StyleThumbnail({
  reportStyle,
  isHighlighted,
  scale = 1,
}: StyleThumbnailProps): ReactNode {
  const palette = usePalette();
  const { width, height } = VIEW_BOX;
  const { headings, text } = STYLE_PATHS[reportStyle];
  return (
    <View aria-hidden>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        <Rect
          x={0.5}
          y={0.5}
          width={width - 1}
          height={height - 1}
          rx={5}
          fill={palette.surface}
          stroke={palette.outlineControl}
        />
        <G strokeWidth={2.2} strokeLinecap="round">
          <Path d={text} stroke={palette.outlineControl} />
          <Path d={headings} stroke={isHighlighted ? palette.hours : palette.foreground} />
        </G>
      </Svg>
    </View>
  );
}
