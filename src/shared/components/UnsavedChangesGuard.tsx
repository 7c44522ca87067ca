import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { closeScreen } from "../navigation";
import { ConfirmDialog } from "./ConfirmDialog";

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Set after a successful save or delete. The guard lifts, and then calls `onFinished`. */
  isFinished: boolean;
  onFinished?: () => void;
}

/** Asks before an editor is left by its close button, the Android back button or the iOS swipe. */
export function UnsavedChangesGuard({
  hasChanges,
  isFinished,
  onFinished = closeScreen,
}: UnsavedChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const handleFinished = useEffectEvent(onFinished);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) handleFinished();
  }, [isFinished]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={t("discard.title")}
      message={t("discard.message")}
      cancelLabel={t("discard.keepEditing")}
      confirmLabel={t("discard.confirm")}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
