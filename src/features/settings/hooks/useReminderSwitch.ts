import { useEffect, useEffectEvent, useState } from "react";
import { Linking } from "react-native";

import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useForegroundCount } from "@/src/shared/hooks/useForegroundCount";
import { useSaveSettings } from "@/src/shared/hooks/useSaveSettings";
import { useShowReminderError } from "@/src/shared/hooks/useShowReminderError";
import { useServices } from "@/src/shared/providers/useServices";
import { useLogbook } from "@/src/shared/store/useLogbook";

interface ReminderSwitch {
  /** True after a denial, and when permission is missing while the reminder is on. */
  needsPermission: boolean;
  setReminderOn: (isOn: boolean) => void;
  openPermissionSettings: () => void;
}

export function useReminderSwitch(): ReminderSwitch {
  const { notificationScheduler } = useServices();
  const { reminderOn } = useLogbook().settings;
  const saveSettings = useSaveSettings();
  const handleError = useShowReminderError();
  const { runTask } = useAsyncTask();
  const foregroundCount = useForegroundCount();
  const [hasPermission, setHasPermission] = useState(true);
  const [hasRequested, setHasRequested] = useState(false);

  const refreshPermission = useEffectEvent(() => {
    notificationScheduler.hasPermission().then(setHasPermission, handleError);
  });
  useEffect(() => refreshPermission(), [foregroundCount]);

  async function enableReminder(): Promise<void> {
    const isGranted = await notificationScheduler.requestPermission();
    setHasRequested(true);
    setHasPermission(isGranted);
    if (isGranted) saveSettings({ reminderOn: true });
  }

  return {
    needsPermission: !hasPermission && (reminderOn || hasRequested),
    setReminderOn: (isOn) =>
      isOn ? runTask(enableReminder, handleError) : saveSettings({ reminderOn: false }),
    openPermissionSettings: () => runTask(async () => Linking.openSettings(), handleError),
  };
}
