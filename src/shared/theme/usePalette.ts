import { createContext, useContext } from "react";

import { PALETTES, type ColorScheme, type Palette } from "./colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}
