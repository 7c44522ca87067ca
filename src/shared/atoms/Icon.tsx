import Ionicons, { type IoniconsIconName } from "@react-native-vector-icons/ionicons/static";
import type { ReactNode } from "react";

import type { ColorName } from "../theme/colors";
import { ICON_SIZE } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

export type IconGlyph = IoniconsIconName;

interface IconProps {
  name: IconGlyph;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, size = "md", color = "foreground" }: IconProps): ReactNode {
  const palette = usePalette();
  // A few glyphs are narrower than their size.
  const squareStyle = { minWidth: ICON_SIZE[size], textAlign: "center" } as const;
  return (
    <Ionicons
      name={name}
      size={ICON_SIZE[size]}
      color={palette[color]}
      style={squareStyle}
      aria-hidden
    />
  );
}
