import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LANGUAGE_SETTINGS, THEME_SETTINGS } from "@/src/domain/types";
import { Group } from "@/src/shared/components/Group";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { OptionSheet } from "@/src/shared/components/OptionSheet";
import { SegmentedPicker } from "@/src/shared/components/SegmentedPicker";
import { useSaveSettings } from "@/src/shared/hooks/useSaveSettings";
import { useLogbook } from "@/src/shared/store/useLogbook";

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useLogbook();
  const saveSettings = useSaveSettings();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <Group title={t("settings.appearance")}>
      <SegmentedPicker
        label={t("settings.appearance")}
        options={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => saveSettings({ theme })}
      />
      <MenuSection>
        <MenuRow
          icon="language-outline"
          title={t("settings.languageTitle")}
          subtitle={t(`settings.language.${settings.language}`)}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </MenuSection>
      {isChoosingLanguage && (
        <OptionSheet
          title={t("settings.languageTitle")}
          options={LANGUAGE_SETTINGS.map((value) => ({
            value,
            label: t(`settings.language.${value}`),
          }))}
          value={settings.language}
          onChange={(language) => saveSettings({ language })}
          onClosed={() => setIsChoosingLanguage(false)}
        />
      )}
    </Group>
  );
}
