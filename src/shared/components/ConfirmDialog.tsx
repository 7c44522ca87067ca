import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppDialog } from "./AppDialog";
import { ActionButton } from "../atoms/ActionButton";
import { AppText } from "../atoms/AppText";
import { ButtonRow } from "../atoms/ButtonRow";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown under the message. */
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  function handleDismiss(): void {
    if (!isBusy) onCancel();
  }

  return (
    <AppDialog
      title={title}
      onDismiss={handleDismiss}
      actions={
        <ButtonRow>
          <ActionButton
            kind="outlined"
            grow={1}
            label={cancelLabel ?? t("common.cancel")}
            isDisabled={isBusy}
            onPress={onCancel}
          />
          <ActionButton
            kind={isDestructive ? "destructive" : "primary"}
            grow={1}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <AppText color="foregroundMuted">{message}</AppText>
      {children}
    </AppDialog>
  );
}
