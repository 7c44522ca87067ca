import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { BRAND_COLORS } from "../theme/colors";
import { LOGO_SHAPE } from "../theme/logoShape";

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={BRAND_COLORS.green} />
      <G fill="none" stroke={BRAND_COLORS.onGreen} strokeLinecap="round" strokeLinejoin="round">
        <Circle
          cx={50}
          cy={50}
          r={LOGO_SHAPE.ringRadius}
          strokeWidth={LOGO_SHAPE.ringWidth}
          opacity={LOGO_SHAPE.trackOpacity}
        />
        <Path d={LOGO_SHAPE.arcPath} strokeWidth={LOGO_SHAPE.ringWidth} />
        <Path d={LOGO_SHAPE.checkPath} strokeWidth={LOGO_SHAPE.checkWidth} />
      </G>
    </Svg>
  );
}
