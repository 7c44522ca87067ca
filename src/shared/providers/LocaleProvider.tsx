import { useCalendars, useLocales } from "expo-localization";
import { createContext, useLayoutEffect, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

import { createFormatter, type Formatter } from "@/src/domain/createFormatter";
import type { LanguageSetting } from "@/src/domain/types";
import { createI18n, resolveLanguage } from "@/src/i18n/createI18n";

import { useToday } from "./ClockProvider";
import { useRequiredContext } from "../hooks/useRequiredContext";

const FormatterContext = createContext<Formatter | null>(null);

interface LocaleProviderProps {
  languageSetting: LanguageSetting;
  children: ReactNode;
}

export function LocaleProvider({ languageSetting, children }: LocaleProviderProps): ReactNode {
  const phoneLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? false;
  const today = useToday();
  const language = resolveLanguage(languageSetting, phoneLanguageCodes);
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={createFormatter({ language, uses24HourClock, today })}>
        {children}
      </FormatterContext>
    </I18nextProvider>
  );
}

/** Formats dates in the app's language, and times by the phone's 12-hour or 24-hour setting. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, "FormatterContext");
}
