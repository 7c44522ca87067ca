import { createInstance, type i18n } from "i18next";

import type { Language, LanguageSetting } from "@/src/domain/types";

import { en, type Translations } from "./locales/en";
import { fil } from "./locales/fil";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

// Android reports Filipino as "fil" or, on older versions, as "tl".
const LANGUAGES_BY_CODE: Record<string, Language> = { en: "en", fil: "fil", tl: "fil" };

/** "system" is the first of the phone's languages that the app has, or English. */
export function resolveLanguage(
  setting: LanguageSetting,
  phoneLanguageCodes: (string | null)[],
): Language {
  if (setting !== "system") return setting;
  return phoneLanguageCodes.map((code) => LANGUAGES_BY_CODE[code ?? ""]).find(Boolean) ?? "en";
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources and `initAsync` off, the instance is ready when `init` returns.
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, fil: { translation: fil } },
    fallbackLng: "en",
    initAsync: false,
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return instance;
}
