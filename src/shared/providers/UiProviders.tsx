import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import type { LanguageSetting, ThemeSetting } from "@/src/domain/types";

import { AppearanceProvider } from "./AppearanceProvider";
import { ClockProvider } from "./ClockProvider";
import { FeedbackProvider } from "./FeedbackProvider";
import { LocaleProvider } from "./LocaleProvider";

interface UiProvidersProps {
  themeSetting?: ThemeSetting;
  languageSetting?: LanguageSetting;
  children: ReactNode;
}

/** Everything that a screen needs apart from saved data, so that the recovery screen has it too. */
export function UiProviders({
  themeSetting = "system",
  languageSetting = "system",
  children,
}: UiProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ClockProvider>
            <LocaleProvider languageSetting={languageSetting}>
              <AppearanceProvider themeSetting={themeSetting}>
                <FeedbackProvider>{children}</FeedbackProvider>
              </AppearanceProvider>
            </LocaleProvider>
          </ClockProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
