import { useContext } from "react";
import type { StyleSheet } from "react-native";

import { PALETTES, type Palette } from "./colors";
import { ColorSchemeContext } from "./usePalette";

/** Builds a component's styles once for each scheme, and returns the hook that selects them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByScheme = { light: buildStyles(PALETTES.light), dark: buildStyles(PALETTES.dark) };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
