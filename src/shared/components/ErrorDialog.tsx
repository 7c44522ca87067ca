import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppDialog } from "./AppDialog";
import { ErrorDetails } from "./ErrorDetails";
import { ActionButton } from "../atoms/ActionButton";
import { AppText } from "../atoms/AppText";

export interface ErrorNotice {
  title: string;
  /** What happened to the user's data, and what to do next. */
  message: string;
  /** The thrown error, if there is one. */
  cause?: unknown;
}

interface ErrorDialogProps {
  notice: ErrorNotice;
  onDismiss: () => void;
}

export function ErrorDialog({ notice, onDismiss }: ErrorDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={notice.title}
      onDismiss={onDismiss}
      actions={<ActionButton label={t("common.ok")} onPress={onDismiss} />}
    >
      <AppText color="foregroundMuted">{notice.message}</AppText>
      {notice.cause !== undefined && <ErrorDetails error={notice.cause} />}
    </AppDialog>
  );
}
