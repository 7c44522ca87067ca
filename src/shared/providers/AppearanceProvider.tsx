import Ionicons from "@react-native-vector-icons/ionicons/static";
import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ComponentProps, type ReactNode } from "react";
import { Appearance, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import type { ThemeSetting } from "@/src/domain/types";

import { PALETTES, type ColorScheme } from "../theme/colors";
import { createPaperTheme } from "../theme/createPaperTheme";
import { ColorSchemeContext } from "../theme/usePalette";

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, size, color }) => <Ionicons name={name} size={size} color={color} aria-hidden />,
};

function createNavigationTheme(scheme: ColorScheme): Theme {
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: PALETTES[scheme].screenBackground },
  };
}

interface AppearanceProviderProps {
  themeSetting: ThemeSetting;
  children: ReactNode;
}

export function AppearanceProvider({ themeSetting, children }: AppearanceProviderProps): ReactNode {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = themeSetting === "system" ? systemScheme : themeSetting;

  // The keyboard, the share sheet and the window behind transitions are drawn by the system.
  useEffect(() => {
    Appearance.setColorScheme(themeSetting === "system" ? "unspecified" : themeSetting);
  }, [themeSetting]);
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].screenBackground);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <PaperProvider theme={createPaperTheme(scheme)} settings={PAPER_SETTINGS}>
        <ThemeProvider value={createNavigationTheme(scheme)}>{children}</ThemeProvider>
      </PaperProvider>
    </ColorSchemeContext>
  );
}
