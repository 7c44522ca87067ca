import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { ChoiceRow } from "@/src/shared/components/ChoiceRow";
import { Group } from "@/src/shared/components/Group";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { TimePickerDialog } from "@/src/shared/components/TimePickerDialog";
import { useSaveSettings } from "@/src/shared/hooks/useSaveSettings";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { useReminderSwitch } from "../hooks/useReminderSwitch";

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const { reminderOn, reminderTime, remindsOnWorkdaysOnly, remindsToTimeOut } =
    useLogbook().settings;
  const saveSettings = useSaveSettings();
  const { formatTime } = useFormatter();
  const { needsPermission, setReminderOn, openPermissionSettings } = useReminderSwitch();
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  return (
    <Group title={t("settings.reminder.title")}>
      <MenuSection>
        <ChoiceRow
          role="switch"
          icon="notifications-outline"
          title={t("settings.reminder.daily")}
          subtitle={t("settings.reminder.dailyHint")}
          isChecked={reminderOn}
          onChange={setReminderOn}
        />
        {reminderOn && (
          <MenuRow
            icon="alarm-outline"
            title={t("settings.reminder.time")}
            value={formatTime(reminderTime)}
            onPress={() => setIsChoosingTime(true)}
          />
        )}
        {reminderOn && (
          <ChoiceRow
            role="switch"
            icon="briefcase-outline"
            title={t("settings.reminder.workdaysOnly")}
            isChecked={remindsOnWorkdaysOnly}
            onChange={(isOn) => saveSettings({ remindsOnWorkdaysOnly: isOn })}
          />
        )}
        {reminderOn && (
          <ChoiceRow
            role="switch"
            icon="exit-outline"
            title={t("settings.reminder.timeOut")}
            subtitle={t("settings.reminder.timeOutHint")}
            isChecked={remindsToTimeOut}
            onChange={(isOn) => saveSettings({ remindsToTimeOut: isOn })}
          />
        )}
      </MenuSection>
      {needsPermission && (
        <AlertBanner
          icon="notifications-off"
          title={t("settings.reminder.deniedTitle")}
          message={t("settings.reminder.deniedMessage")}
          action={{ label: t("settings.reminder.openSettings"), onPress: openPermissionSettings }}
        />
      )}
      {isChoosingTime && (
        <TimePickerDialog
          title={t("settings.reminder.daily")}
          initialTime={reminderTime}
          onChange={(time) => saveSettings({ reminderTime: time })}
          onClose={() => setIsChoosingTime(false)}
        />
      )}
    </Group>
  );
}
