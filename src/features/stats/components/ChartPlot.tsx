import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from "react-native-svg";

import { FONTS, TYPE_SCALE } from "@/src/shared/theme/tokens";
import { usePalette } from "@/src/shared/theme/usePalette";

import type { ChartGeometry, PlotPoint } from "../helpers/chartGeometry";

export const PLOT_INSETS = { left: 40, right: 8, top: 8, bottom: 8 };
const HEIGHT = 136;
const LABEL_GAP = 6;
const MARKER_RADIUS = 5;

interface ChartPlotProps {
  geometry: ChartGeometry;
  width: number;
  requiredHours: number;
}

export function ChartPlot({ geometry, width, requiredHours }: ChartPlotProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { history, current, targetY, finishX, deadlineX } = geometry;
  const scaleX = (x: number): number =>
    PLOT_INSETS.left + x * (width - PLOT_INSETS.left - PLOT_INSETS.right);
  const scaleY = (y: number): number =>
    PLOT_INSETS.top + y * (HEIGHT - PLOT_INSETS.top - PLOT_INSETS.bottom);
  const formatPoints = (points: PlotPoint[]): string =>
    points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(" ");
  const labelProps = {
    fill: palette.foregroundMuted,
    fontFamily: FONTS.medium,
    fontSize: TYPE_SCALE.overline,
  };
  const gridLines = [
    { y: 1, hours: 0 },
    { y: (1 + targetY) / 2, hours: requiredHours / 2 },
    { y: targetY, hours: requiredHours },
  ];

  return (
    <Svg width={width} height={HEIGHT}>
      {gridLines.map(({ y, hours }) => (
        <G key={hours}>
          <Line
            x1={scaleX(0)}
            x2={scaleX(1)}
            y1={scaleY(y)}
            y2={scaleY(y)}
            stroke={palette.outline}
          />
          <Text {...labelProps} x={scaleX(0) - LABEL_GAP} y={scaleY(y) + 4} textAnchor="end">
            {String(hours)}
          </Text>
        </G>
      ))}
      {deadlineX !== null && (
        <G>
          <Line
            x1={scaleX(deadlineX)}
            x2={scaleX(deadlineX)}
            y1={scaleY(0)}
            y2={scaleY(1)}
            stroke={palette.foregroundMuted}
            strokeDasharray="3 3"
          />
          <Text
            {...labelProps}
            x={scaleX(deadlineX) + (deadlineX > 0.5 ? -LABEL_GAP : LABEL_GAP)}
            y={scaleY(1) - LABEL_GAP}
            textAnchor={deadlineX > 0.5 ? "end" : "start"}
          >
            {t("profile.field.deadlineDate")}
          </Text>
        </G>
      )}
      <Polygon
        points={formatPoints([...history, { x: current.x, y: 1 }, { x: 0, y: 1 }])}
        fill={palette.hours}
        opacity={0.14}
      />
      <G
        fill="none"
        stroke={palette.hours}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Polyline points={formatPoints(history)} />
        {finishX !== null && (
          <G>
            <Polyline
              points={formatPoints([current, { x: finishX, y: targetY }])}
              strokeWidth={2}
              strokeDasharray="2 5"
            />
            <Circle
              cx={scaleX(finishX)}
              cy={scaleY(targetY)}
              r={MARKER_RADIUS}
              fill={palette.surface}
            />
          </G>
        )}
      </G>
      <Circle
        cx={scaleX(current.x)}
        cy={scaleY(current.y)}
        r={MARKER_RADIUS}
        fill={palette.hours}
      />
    </Svg>
  );
}
