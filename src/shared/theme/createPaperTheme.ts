import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { PALETTES, type ColorScheme } from "./colors";
import { FONTS } from "./tokens";

/** Maps every Material colour role, because an unmapped role shows Material's purple or pink. */
export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const palette = PALETTES[scheme];
  return {
    ...(scheme === "dark" ? MD3DarkTheme : MD3LightTheme),
    fonts: configureFonts({
      config: { fontFamily: FONTS.semibold, fontWeight: "normal", letterSpacing: 0 },
    }),
    colors: {
      primary: palette.foreground,
      onPrimary: palette.onForeground,
      primaryContainer: palette.hoursContainer,
      onPrimaryContainer: palette.hours,
      secondary: palette.foreground,
      onSecondary: palette.onForeground,
      secondaryContainer: palette.surfaceInset,
      onSecondaryContainer: palette.foreground,
      tertiary: palette.hours,
      onTertiary: palette.onForeground,
      tertiaryContainer: palette.hoursContainer,
      onTertiaryContainer: palette.hours,
      error: palette.statusError,
      onError: palette.onForeground,
      errorContainer: palette.statusErrorContainer,
      onErrorContainer: palette.statusError,
      background: palette.screenBackground,
      onBackground: palette.foreground,
      surface: palette.surface,
      onSurface: palette.foreground,
      surfaceVariant: palette.surfaceInset,
      onSurfaceVariant: palette.foregroundMuted,
      surfaceDisabled: palette.surfaceInset,
      onSurfaceDisabled: palette.foregroundMuted,
      outline: palette.outlineControl,
      outlineVariant: palette.outline,
      inverseSurface: palette.foreground,
      inverseOnSurface: palette.onForeground,
      inversePrimary: palette.onForeground,
      shadow: "transparent",
      scrim: palette.scrim,
      backdrop: palette.scrim,
      elevation: {
        level0: "transparent",
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
    },
  };
}
